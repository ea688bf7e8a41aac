import type { Home } from '@roomtide/core/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { useSwitchPrediction } from '../../api/weather';
import { SwitchRow, toast } from '../../components';

interface PredictionSwitchProps extends Omit<ComponentProps<typeof SwitchRow>, 'onChange'> {
  home: Home;
  /** Makes it this room's "Warm on time" switch. */
  roomId?: string;
}

/** A switch for the owner, and its state in words for everyone else. */
export function PredictionSwitch({
  home,
  roomId,
  value,
  ...row
}: PredictionSwitchProps): ReactNode {
  const online = useOnline();
  const { mutate, isPending, variables } = useSwitchPrediction(home.id, roomId);
  return (
    <SwitchRow
      {...row}
      value={isPending ? variables : value}
      readOnly={home.role !== 'owner'}
      disabled={!online}
      onChange={(enabled) => mutate(enabled, { onError: toast.failure })}
    />
  );
}
