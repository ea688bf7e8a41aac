import type { StationStatus } from '@roomtide/core/contract';
import { useOnline } from '../../api/useOnline';

/** Whether what the phone shows of a house is how it is now: every link on the way is up. */
export function useIsLive({ stationOnline, stationConnected }: StationStatus): boolean {
  return useOnline() && stationOnline && stationConnected;
}
