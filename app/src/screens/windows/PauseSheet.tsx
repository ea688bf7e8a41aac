import { MINUTE } from '@roomtide/core/time';
import Clock from 'lucide-react-native/icons/clock';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { Button, Card, Chips, Icon, Row, Section, Sheet, Stack, Text } from '../../components';
import { formatDuration, formatTime } from '../../format';
import { useNow } from '../../store/useNow';
import { pauseWords } from './pause-words';
import { useWindowControl, type RoomInHome } from './useWindowControl';

const PURPOSES = {
  air: { title: 'Air the room', choices: [5, 15, 30, 60], usual: 15 },
  keep: { title: 'Keep paused', choices: [30, 60, 120, 240], usual: 60 },
};

interface PauseSheetProps extends RoomInHome {
  purpose: keyof typeof PURPOSES;
  onClose: () => void;
}

export function PauseSheet({ home, room, purpose, onClose }: PauseSheetProps): ReactNode {
  const { title, choices, usual } = PURPOSES[purpose];
  const [minutes, setMinutes] = useState(usual);
  const { disabled, pending, run } = useWindowControl({ home, room });
  const resumesAt = formatTime(useNow() + minutes * MINUTE, home.timezone);
  const { system, limit, paused } = pauseWords({ home, room });
  const resumes = `${limit ? 'The usual target' : system} resumes`;
  const safeguard = home.systemMode === 'heating' ? ' Frost protection stays on.' : '';

  async function pause(): Promise<void> {
    const end = room.watch.hasContact ? 'the window closes' : resumesAt;
    if (await run({ route: 'pauseRoom', minutes }, `${paused} until ${end}`)) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={limit ?? `${system} pauses in this room.${safeguard}`}
      icon={Wind}
      tone="window"
      onClose={onClose}
    >
      <Section title="For how long">
        <Chips
          label="For how long"
          options={choices.map((value) => ({ value, label: formatDuration(value) }))}
          value={minutes}
          onChange={setMinutes}
        />
      </Section>
      <Card>
        <Row gap="md">
          <Icon icon={Clock} tone="muted" size={18} />
          {room.watch.hasContact ? (
            <Stack grow gap="xs">
              <Text>{resumes} when the window closes</Text>
              <Text variant="caption" tone="muted">
                Or at {resumesAt}, if it is not opened
              </Text>
            </Stack>
          ) : (
            <>
              <Text grow>{resumes} at</Text>
              <Text variant="value">{resumesAt}</Text>
            </>
          )}
        </Row>
      </Card>
      <Button
        label={`Pause for ${formatDuration(minutes)}`}
        tone="window"
        disabled={disabled}
        loading={pending !== null}
        onPress={pause}
      />
    </Sheet>
  );
}
