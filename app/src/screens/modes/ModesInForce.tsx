import type { Home, HomeModes, Mode } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useCancelMode } from '../../api/modes';
import { useOnline } from '../../api/useOnline';
import { Button, confirm, ListGroup, ListRow } from '../../components';
import { formatTemp, formatWhen } from '../../format';
import { useNow } from '../../store/useNow';
import { outcomeOnceDelivered } from '../station/delivery-toast';
import { bookingTitle, MODES, modeSummary } from './mode-signs';

interface ModesInForceProps {
  home: Home;
  modes: HomeModes;
  onCancelled: () => void;
}

/** The active mode and the booked holidays, each with its way out. */
export function ModesInForce({ modes: { active, booked }, ...row }: ModesInForceProps): ReactNode {
  const modes = active ? [active, ...booked] : booked;
  if (modes.length === 0) return null;
  return (
    <ListGroup>
      {modes.map((mode) => (
        <ModeRow key={mode.id} mode={mode} {...row} />
      ))}
    </ListGroup>
  );
}

function confirmCancellingHoliday({ state }: Mode): Promise<boolean> {
  return confirm({
    icon: MODES.holiday.icon,
    title: 'Cancel this holiday?',
    message: `Rooms will follow their schedules ${state === 'active' ? 'from now on' : 'on those days'}.`,
    confirmLabel: 'Cancel holiday',
    cancelLabel: 'Keep holiday',
    destructive: true,
  });
}

function ModeRow({
  home,
  mode,
  onCancelled,
}: Omit<ModesInForceProps, 'modes'> & { mode: Mode }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const cancelMode = useCancelMode(home.id);
  const { label, icon } = MODES[mode.type];
  const zone = home.timezone;
  const [title, subtitle] =
    mode.state === 'active'
      ? [`${label} is on`, modeSummary(mode, zone, now)]
      : [
          bookingTitle(mode, zone),
          `${formatTemp(mode.setbackTemp)} from ${formatWhen(mode.startAt, zone, now)}`,
        ];

  async function cancel(): Promise<void> {
    if (mode.type === 'holiday' && !(await confirmCancellingHoliday(mode))) return;
    const cancelling = cancelMode.mutateAsync(mode.id);
    const done = `${label} cancelled`;
    if (await outcomeOnceDelivered(mode.homeId, cancelling, { done })) onCancelled();
  }

  return (
    <ListRow
      icon={icon}
      tone={mode.type}
      title={title}
      subtitle={subtitle}
      right={
        <Button
          label="Cancel"
          aria-label={`Cancel: ${title}`}
          variant="ghost"
          size="small"
          disabled={!online}
          loading={cancelMode.isPending}
          onPress={cancel}
        />
      }
    />
  );
}
