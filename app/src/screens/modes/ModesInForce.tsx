import type { Home, HomeModes, Mode } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCancelMode } from '../../api/modes';
import { useOnline } from '../../api/useOnline';
import { Button, confirm, ListGroup, ListRow, Row } from '../../components';
import { formatTemp, formatWhen } from '../../format';
import { useNow } from '../../store/useNow';
import { outcomeOnceDelivered } from '../station/delivery-toast';
import { space } from '../../theme';
import { bookingTitle, MODES, modeSummary } from './mode-signs';

interface ModesInForceProps {
  home: Home;
  modes: HomeModes;
  onChange: (holiday: Mode) => void;
  onCancelled: () => void;
}

/** The active mode and the booked holidays, each with its way out. */
export function ModesInForce(row: ModesInForceProps): ReactNode {
  const { active, booked } = row.modes;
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
  modes,
  mode,
  onChange,
  onCancelled,
}: ModesInForceProps & { mode: Mode }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const cancelMode = useCancelMode(home.id);
  const { label, icon, tone } = MODES[mode.type];
  const zone = home.timezone;
  const [title, subtitle] =
    mode.state === 'active'
      ? [`${label} is on`, modeSummary(modes, zone, now)]
      : [
          bookingTitle(mode, zone),
          `${formatTemp(mode.setbackTemp)} from ${formatWhen(mode.startAt, zone, now)}\nBack ${formatWhen(mode.endAt ?? mode.startAt, zone, now)}`,
        ];

  async function cancel(): Promise<void> {
    if (mode.type === 'holiday' && !(await confirmCancellingHoliday(mode))) return;
    const cancelling = cancelMode.mutateAsync(mode.id);
    const done = `${label} cancelled`;
    if (await outcomeOnceDelivered(mode.homeId, cancelling, { done })) onCancelled();
  }

  const words = { icon, tone, title, subtitle };
  const button = { size: 'small', disabled: !online } as const;
  const cancelButton = {
    ...button,
    label: 'Cancel',
    'aria-label': `Cancel: ${title}`,
    loading: cancelMode.isPending,
    onPress: cancel,
  };
  if (mode.type !== 'holiday') {
    return <ListRow {...words} right={<Button {...cancelButton} variant="ghost" />} />;
  }
  return (
    <>
      <ListRow {...words} />
      <Row style={styles.buttons}>
        <Button
          {...button}
          label="Change"
          aria-label={`Change: ${title}`}
          variant="outline"
          grow
          onPress={() => onChange(mode)}
        />
        <Button {...cancelButton} variant="outline" grow />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingBottom: space.md } });
