import {
  DAMP_HUMIDITY,
  isTooSmallToTell,
  type Insights,
  type RoomInsight,
} from '@roomtide/core/contract';
import Droplets from 'lucide-react-native/icons/droplets';
import { useState, type ReactNode } from 'react';
import { Card, Chips, ListGroup, ListRow, Notice, Section, Text } from '../../../components';
import { RankingBars } from '../../../components/charts';
import {
  describeEstimate,
  describeRange,
  directionOf,
  formatHours,
  formatPercent,
  formatTemp,
  formatTempShort,
  sizeOf,
} from '../../../format';
import { useRoomNames } from '../useRoomNames';

const WORDS = {
  heating: {
    title: 'Where the heat goes',
    drift: 'Heat loss',
    driftNote: 'What each room loses in an hour without heating, when it is 15° colder outside.',
    dampAdvice: 'Air briefly a few times a day, and keep the heating on.',
  },
  cooling: {
    title: 'Where the cooling goes',
    drift: 'Heat gain',
    driftNote: 'What each room gains in an hour without cooling, when it is 15° warmer outside.',
    dampAdvice: 'Air early in the morning, while the air outside is cool.',
  },
};

const NO_FIGURE = {
  fewDays: 'Not enough days yet',
  noOutdoor: 'No outdoor temperature',
  poorFit: 'Its temperature is not known',
};

export function RoomsSection({
  homeId,
  insights,
}: {
  homeId: string;
  insights: Insights;
}): ReactNode {
  const nameOf = useRoomNames(homeId);
  const [chosen, setRanking] = useState<'share' | 'drift' | 'savings'>('share');
  const { rooms, season } = insights;
  const words = WORDS[season];
  const hasSavings = rooms.some(({ savings }) => savings.status === 'ready');
  const ranking = chosen === 'savings' && !hasSavings ? 'share' : chosen;
  const dampRooms = rooms.filter(({ dampPercent }) => dampPercent !== null);
  if (rooms.every(({ hours }) => hours === 0)) return null;

  const byShare = rooms.map(({ roomId, sharePercent, hours }) => ({
    key: roomId,
    label: nameOf(roomId),
    value: sharePercent,
    text: formatPercent(sharePercent),
    note: formatHours(hours * 60),
  }));
  const byDrift = rooms
    .flatMap(({ roomId, driftPerHour: value }) =>
      value === null ? [] : { key: roomId, label: nameOf(roomId), value, text: formatTemp(value) },
    )
    .sort((a, b) => b.value - a.value);
  const driftNote = byDrift.length > 0 ? words.driftNote : 'Your rooms are still being learned.';

  return (
    <Section title={words.title}>
      <Chips
        label="Rank rooms by"
        options={[
          { value: 'share', label: 'Share' },
          { value: 'drift', label: words.drift },
          ...(hasSavings ? [{ value: 'savings', label: 'Saved' } as const] : []),
        ]}
        value={ranking}
        onChange={setRanking}
      />
      {ranking === 'savings' ? (
        <ListGroup>
          {rooms.map((room) => (
            <RoomSavingsRow key={room.roomId} name={nameOf(room.roomId)} room={room} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text variant="caption" tone="muted">
            {ranking === 'share'
              ? `Each room’s share of the energy, and its hours of ${season}. An hour takes more in a large room.`
              : driftNote}
          </Text>
          <RankingBars rows={ranking === 'share' ? byShare : byDrift} />
        </Card>
      )}
      {dampRooms.length > 0 && (
        <DampNotice homeId={homeId} rooms={dampRooms} advice={words.dampAdvice} />
      )}
    </Section>
  );
}

interface DampNoticeProps {
  homeId: string;
  rooms: RoomInsight[];
  advice: string;
}

function DampNotice({ homeId, rooms, advice }: DampNoticeProps): ReactNode {
  const names = useRoomNames(homeId)(...rooms.map(({ roomId }) => roomId));
  const worst = Math.max(...rooms.map(({ dampPercent }) => dampPercent ?? 0));
  const [verb, about] = rooms.length > 1 ? ['stay', 'up to'] : ['stays', 'about'];
  return (
    <Notice
      icon={Droplets}
      title={`${names} ${verb} damp`}
      message={`Humidity is over ${DAMP_HUMIDITY}% for ${about} ${Math.round((24 * worst) / 100)} hours a day, which invites mould. ${advice}`}
    />
  );
}

function RoomSavingsRow({ name, room }: { name: string; room: RoomInsight }): ReactNode {
  const { savings, baselineTemp, hours } = room;
  if (hours === 0) return <ListRow title={name} subtitle="Did not run" />;
  if (savings.status !== 'ready')
    return <ListRow title={name} subtitle={NO_FIGURE[savings.status]} />;
  const baseline = `against ${baselineTemp === null ? 'comfort' : formatTempShort(baselineTemp)} all day`;
  if (isTooSmallToTell(savings))
    return <ListRow title={name} subtitle={`${describeEstimate(savings)}, ${baseline}`} />;
  return (
    <ListRow
      title={name}
      subtitle={`${describeRange(savings)}, ${baseline}`}
      right={
        <Text variant="value">
          {sizeOf(savings)} {directionOf(savings)}
        </Text>
      }
    />
  );
}
