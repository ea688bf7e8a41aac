import { useNavigation } from '@react-navigation/native';
import type { Home, Insights, InsightsView } from '@roomtide/core/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useInsights } from '../../api/insights';
import {
  Button,
  FigureTile,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Section,
  Skeleton,
} from '../../components';
import { formatHours, formatPercent } from '../../format';
import { MethodSheet } from './MethodSheet';
import { PeriodChangeSection } from './savings/PeriodChangeSection';
import { RoomsSection } from './savings/RoomsSection';
import { SavingsCard, wasIdle } from './savings/SavingsCard';
import { AppliedCard } from './suggestions/AppliedCard';
import { SuggestionList } from './suggestions/SuggestionList';

const SKELETON = [290, 92, 160].map((height) => <Skeleton key={height} height={height} />);

export function SavingsPanel({ home }: { home: Home }): ReactNode {
  const [view, setView] = useState<InsightsView>({});
  const query = useInsights(home.id, view);
  const isStranded = view.period && !query.data && !query.isFetching;
  return (
    <>
      <QueryView query={query} skeleton={SKELETON}>
        {(insights) => <Answers home={home} insights={insights} view={view} onView={setView} />}
      </QueryView>
      {isStranded && <Button variant="ghost" label="Back to savings" onPress={() => setView({})} />}
    </>
  );
}

interface AnswersProps {
  home: Home;
  insights: Insights;
  view: InsightsView;
  onView: (view: InsightsView) => void;
}

/** What did I save, what should I change, did my last change help, and where does the heat go? */
function Answers({ home, insights, view, onView }: AnswersProps): ReactNode {
  const navigation = useNavigation();
  const [showsMethod, setShowsMethod] = useState(false);
  const { season, suggestions, kwhPerHour } = insights;
  const [lastChange] = insights.applied;
  const seeAll = { label: 'See all', onPress: () => navigation.navigate('Suggestions', view) };

  return (
    <>
      <SavingsCard home={home} insights={insights} onView={onView} />
      {insights.recordedDays > 0 && !wasIdle(insights) && (
        <Row align="stretch" gap="md">
          <FigureTile
            icon={Target}
            tone="success"
            label="On target"
            value={formatPercent(insights.onTargetPercent)}
            caption="of comfort hours"
          />
          <FigureTile
            icon={Grid2x2}
            tone="window"
            label="Windows"
            value={formatHours(insights.windowPauseMinutes)}
            caption={`${season} paused`}
          />
        </Row>
      )}
      <Section
        title="Worth trying"
        action={suggestions.length > 0 || lastChange ? seeAll : undefined}
      >
        <SuggestionList home={home} insights={insights} limit={1} />
      </Section>
      {lastChange && (
        <Section title="Your last change">
          <AppliedCard home={home} applied={lastChange} />
        </Section>
      )}
      <RoomsSection homeId={home.id} insights={insights} />
      <PeriodChangeSection insights={insights} />
      <ListGroup>
        {!kwhPerHour && (
          <ListRow
            icon={Wallet}
            title="See kWh and money"
            subtitle="From your meter or your bill"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Insights', params: { panel: 'costs' } })
            }
          />
        )}
        <ListRow
          icon={BookOpen}
          title="How this is worked out"
          onPress={() => setShowsMethod(true)}
        />
      </ListGroup>
      {showsMethod && <MethodSheet season={season} onClose={() => setShowsMethod(false)} />}
    </>
  );
}
