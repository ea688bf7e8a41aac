import {
  fieldErrors,
  startModeSchema,
  type Home,
  type Mode,
  type StartMode,
} from '@roomtide/core/contract';
import { useState } from 'react';
import { ApiError, hasErrorCode } from '../../api/errors';
import { useStartMode } from '../../api/modes';
import { confirm, toast } from '../../components';
import { toastOnceDelivered } from '../station/delivery-toast';
import { bookingTitle, MODES } from './mode-signs';

interface ModeStarter {
  start: (mode: StartMode) => void;
  starting: boolean;
  /** Why the last try was refused. */
  refusal: string | undefined;
  setRefusal: (message: string | undefined) => void;
}

const confirmReplacingHoliday = ({ type }: StartMode): Promise<boolean> =>
  confirm({
    icon: MODES.holiday.icon,
    title: 'End the holiday?',
    message: `${type === 'holiday' ? 'The new one' : MODES[type].label} replaces the holiday that is running. It will not resume afterwards.`,
    confirmLabel: 'End holiday',
    cancelLabel: 'Keep holiday',
    destructive: true,
  });

/** With `changing`, the holiday that is asked for takes that one's place. */
export function useModeStarter(home: Home, onStarted: () => void, changing?: Mode): ModeStarter {
  const startMode = useStartMode(home.id, changing?.id);
  const [refusal, setRefusal] = useState<string>();

  function onSuccess(mode: Mode): void {
    const { label } = MODES[mode.type];
    if (changing) void toastOnceDelivered(home.id, { done: 'Holiday changed' });
    else if (mode.state === 'scheduled') toast.success(bookingTitle(mode, home.timezone));
    else void toastOnceDelivered(home.id, { done: `${label} is on`, saved: `${label} is saved` });
    onStarted();
  }

  function start(mode: StartMode): void {
    const { error: invalid } = startModeSchema.safeParse(mode);
    setRefusal(invalid && Object.values(fieldErrors(invalid))[0]);
    if (invalid) return;
    startMode.mutate(mode, {
      onSuccess,
      async onError(error) {
        if (!hasErrorCode(error, 'holiday_running')) {
          setRefusal(
            Object.values(error instanceof ApiError ? error.fields : {})[0] ?? error.message,
          );
        } else if (await confirmReplacingHoliday(mode)) {
          start({ ...mode, replaceHoliday: true });
        }
      },
    });
  }

  return { start, starting: startMode.isPending, refusal, setRefusal };
}
