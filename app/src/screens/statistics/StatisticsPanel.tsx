import type { Home, ReadingRange, Room } from '@roomtide/core/contract';
import { periodAround } from '@roomtide/core/statistics';
import { localDate } from '@roomtide/core/time';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useHistories } from '../../api/readings';
import { useRooms } from '../../api/rooms';
import {
  Card,
  Chips,
  EmptyState,
  ListGroup,
  QueryView,
  Row,
  Section,
  Skeleton,
  SwitchRow,
  Text,
  ZoneNote,
  type ChipOption,
} from '../../components';
import { RankingBars } from '../../components/charts';
import { formatHours } from '../../format';
import { useNow } from '../../store/useNow';
import { space, useTheme } from '../../theme';
import { hasLine, type ChartedRoom } from './chart-data';
import { CHART_HEIGHT, ComparisonChart } from './ComparisonChart';
import { ExportRow } from './ExportRow';
import { MetricPicker } from './MetricPicker';
import { METRICS, type Metric } from './metrics';
import { NotEnoughData } from './NotEnoughData';
import { PeriodStepper } from './PeriodStepper';
import { RoomsSheet } from './RoomsSheet';
import { activeMinutes, changeNote, estimateNote, totalsSummary, totalsTitle } from './totals';

const RANGES: ChipOption<ReadingRange>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];
const ROOMS_AT_FIRST = 3;

interface StatisticsPanelProps {
  home: Home;
  /** The room to start with; the first few unless given. */
  roomId?: string;
}

export function StatisticsPanel(props: StatisticsPanelProps): ReactNode {
  const query = useRooms(props.home.id);
  return <QueryView query={query}>{(rooms) => <Statistics rooms={rooms} {...props} />}</QueryView>;
}

function Statistics({ home, roomId, rooms }: StatisticsPanelProps & { rooms: Room[] }): ReactNode {
  const { series, colors } = useTheme();
  const now = useNow();
  const [range, setRange] = useState<ReadingRange>('week');
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [metric, setMetric] = useState<Metric>(METRICS[0]);
  const [withOutside, setWithOutside] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const [chosenIds, setChosenIds] = useState(
    roomId ? [roomId] : rooms.slice(0, ROOMS_AT_FIRST).map(({ id }) => id),
  );

  const today = localDate(now, home.timezone);
  const period = periodAround(range, pastDate ?? today);
  const running = period.last >= today;
  const chosen = chosenIds.flatMap((id) => rooms.find((room) => room.id === id) ?? []);
  const roomIds = chosen.map(({ id }) => id);
  const query = useHistories(home, roomIds, period);
  const histories = query.data ?? [];
  const charted = histories.map((history, place): ChartedRoom => ({
    history,
    label: chosen[place]?.name ?? '',
    color: series[place] ?? colors.primary,
  }));
  const hasReadings = histories.some(({ readings }) => readings.length > 0);
  const offersOutside =
    (metric.measure === 'temp' || metric.measure === 'target') &&
    histories.some((history) => hasLine(history, 'outdoorTemp'));

  function chart(): ReactNode {
    if (chosen.length === 0) {
      return <EmptyState icon={ListChecks} title="No room chosen" message="Choose rooms below." />;
    }
    if (!histories.some((history) => hasLine(history, metric.measure))) {
      const recorded = histories.some((history) => hasLine(history, 'temp'));
      const measured = histories.some(({ readings }) =>
        readings.some((reading) => reading[metric.measure] !== null),
      );
      if (recorded && !measured && 'absent' in metric) {
        return <EmptyState icon={metric.icon} {...metric.absent} />;
      }
      if (hasReadings && range !== 'day') return <NotEnoughData why="coarse" />;
      return <NotEnoughData why={running ? 'filling' : 'past'} />;
    }
    return (
      <ComparisonChart
        rooms={charted}
        metric={metric}
        period={period}
        home={home}
        withOutside={withOutside && offersOutside}
      />
    );
  }

  return (
    <>
      <Chips label="Range" options={RANGES} value={range} onChange={setRange} />
      <Card gap="xs" style={{ paddingTop: space.xs }}>
        <Row wrap gap="none" justify="space-between">
          <MetricPicker value={metric} onChange={setMetric} />
          <PeriodStepper
            period={period}
            today={today}
            onChange={({ last }) => setPastDate(last < today ? last : null)}
          />
        </Row>
        <QueryView query={query} skeleton={<Skeleton height={CHART_HEIGHT + space.xl} />}>
          {chart}
        </QueryView>
        <ZoneNote zone={home.timezone} at={now} />
      </Card>

      <Section
        title={totalsTitle(histories, home.systemMode)}
        action={{ label: 'Choose rooms', onPress: () => setChoosing(true) }}
      >
        {hasReadings && <Totals rooms={charted} range={range} running={running} />}
        {!hasReadings && chosen.length > 0 && (
          <Card>
            <RankingBars
              rows={chosen.map(({ id, name }) => ({ key: id, label: name, value: 0, text: '–' }))}
            />
          </Card>
        )}
      </Section>
      {hasReadings && (
        <ListGroup>
          {offersOutside && (
            <SwitchRow
              icon={CloudSun}
              title="Outside temperature"
              value={withOutside}
              onChange={setWithOutside}
            />
          )}
          <ExportRow home={home} roomIds={roomIds} period={period} />
        </ListGroup>
      )}
      {choosing && (
        <RoomsSheet
          rooms={rooms}
          chosenIds={roomIds}
          onChange={setChosenIds}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

interface TotalsProps {
  rooms: ChartedRoom[];
  range: ReadingRange;
  running: boolean;
}

function Totals({ rooms, range, running }: TotalsProps): ReactNode {
  const histories = rooms.map(({ history }) => history);
  return (
    <Card style={{ paddingTop: space.sm }}>
      <RankingBars
        rows={rooms.map(({ label, color, history }) => ({
          key: history.roomId,
          label,
          color,
          value: activeMinutes(history.total),
          text: history.total.coverage > 0 ? formatHours(activeMinutes(history.total)) : '–',
          note: changeNote(history),
        }))}
      />
      <Text variant="caption" tone="muted">
        {totalsSummary(histories, range, running) + estimateNote(rooms)}
      </Text>
    </Card>
  );
}
