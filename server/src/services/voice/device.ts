import type { Execution } from '@roomtide/core/contract';

/** The published error codes that Roomtide uses. The assistant words them. */
export type DeviceErrorCode =
  | 'actionNotAvailable'
  | 'alreadyAtMax'
  | 'alreadyAtMin'
  | 'alreadyOff'
  | 'deviceNotFound'
  | 'deviceNotReady'
  | 'functionNotSupported'
  | 'inOffMode'
  | 'needsSoftwareUpdate'
  | 'offline'
  | 'sceneCannotBeApplied'
  | 'transientError'
  | 'valueOutOfRange';

export class DeviceError extends Error {
  constructor(readonly code: DeviceErrorCode) {
    super(code);
  }
}

export interface Failure {
  status: 'OFFLINE' | 'ERROR';
  errorCode: DeviceErrorCode;
}

export interface Success {
  /** PENDING is stored, and takes effect later. */
  status: 'SUCCESS' | 'PENDING';
  states?: object;
}

export function failure(errorCode: DeviceErrorCode): Failure {
  return { status: errorCode === 'offline' ? 'OFFLINE' : 'ERROR', errorCode };
}

/** A room or a mode, as an assistant sees it. */
export interface VoiceDevice {
  id: string;
  description: object;
  query(): { online: boolean } & (Failure | { status: 'SUCCESS' });
  execute(execution: Execution): Promise<Success>;
}
