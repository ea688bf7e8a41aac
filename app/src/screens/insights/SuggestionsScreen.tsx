import type { Home } from '@roomtide/core/contract';
import { useInsights } from '../../api/insights';
import { BackHeader, QueryView, Screen, Section } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';
import { AppliedCard } from './suggestions/AppliedCard';
import { SuggestionCard } from './suggestions/SuggestionCard';
import { SuggestionList } from './suggestions/SuggestionList';

export const SuggestionsScreen = withHome(function Suggestions({
  home,
  route,
}: ScreenProps<'Suggestions'> & { home: Home }) {
  const query = useInsights(home.id, route.params);
  return (
    <Screen header={<BackHeader title="Suggestions" />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(insights) => {
          const putAside = insights.suggestions.filter(({ dismissed }) => dismissed);
          return (
            <>
              <Section title="Largest saving first">
                <SuggestionList home={home} insights={insights} />
              </Section>
              {insights.applied.length > 0 && (
                <Section title="Your changes">
                  {insights.applied.map((applied) => (
                    <AppliedCard key={applied.id} home={home} applied={applied} />
                  ))}
                </Section>
              )}
              {putAside.length > 0 && (
                <Section title="Put aside">
                  {putAside.map((one) => (
                    <SuggestionCard key={one.key} home={home} suggestion={one} />
                  ))}
                </Section>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
});
