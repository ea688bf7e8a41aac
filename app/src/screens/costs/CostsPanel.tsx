import type { Costs, Home, SystemMode } from '@roomtide/core/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useCosts } from '../../api/costs';
import { useOnline } from '../../api/useOnline';
import { Button, QueryView, Section, Skeleton } from '../../components';
import { SEASONS, formatLocalDate } from '../../format';
import { CostLinks } from './CostLinks';
import { LastYearSection } from './LastYearSection';
import { MonthCard } from './MonthCard';
import { NoCostsYet } from './NoCostsYet';
import { ReadingSheet } from './ReadingSheet';
import { RoomCosts } from './RoomCosts';

const SKELETON = [190, 52, 260].map((height) => <Skeleton key={height} height={height} />);

export function CostsPanel({ home }: { home: Home }): ReactNode {
  const [chosen, setChosen] = useState<SystemMode>();
  const query = useCosts(home.id, chosen ?? home.systemMode);
  const isStranded = chosen && !query.data && !query.isFetching;
  return (
    <>
      <QueryView query={query} skeleton={SKELETON}>
        {(costs) => <Answers home={home} costs={costs} onSeason={setChosen} />}
      </QueryView>
      {isStranded && (
        <Button variant="ghost" label="Back to costs" onPress={() => setChosen(undefined)} />
      )}
    </>
  );
}

interface AnswersProps {
  home: Home;
  costs: Costs;
  onSeason: (season: SystemMode) => void;
}

/** What will this month cost, which room takes it, and am I doing better than last year? */
function Answers({ home, costs, onSeason }: AnswersProps): ReactNode {
  const online = useOnline();
  const [reading, setReading] = useState(false);
  const { season, month, yearOnYear } = costs;
  const other = costs.seasons.find((one) => one !== season);
  const { label } = SEASONS[season];
  return (
    <>
      <Section
        title={month ? `${label} in ${formatLocalDate(month.first, 'MMMM')}` : label}
        action={other && { label: `See ${other}`, onPress: () => onSeason(other) }}
      >
        {month ? <MonthCard costs={costs} month={month} /> : <NoCostsYet costs={costs} />}
      </Section>
      <Button
        icon={Gauge}
        label="Read the meter"
        disabled={!online}
        onPress={() => setReading(true)}
      />
      {month && <RoomCosts home={home} costs={costs} month={month} />}
      {yearOnYear && <LastYearSection compared={yearOnYear} />}
      <CostLinks home={home} costs={costs} />
      {reading && <ReadingSheet home={home} costs={costs} onClose={() => setReading(false)} />}
    </>
  );
}
