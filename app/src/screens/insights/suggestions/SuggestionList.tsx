import type { Home, Insights } from '@roomtide/core/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { Notice } from '../../../components';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  home: Home;
  insights: Insights;
  limit?: number;
}

/** The suggestions that have not been put aside, or why there are none. */
export function SuggestionList({ home, insights, limit }: SuggestionListProps): ReactNode {
  const open = insights.suggestions.filter(({ dismissed }) => !dismissed).slice(0, limit);
  if (open.length > 0) {
    return open.map((one) => <SuggestionCard key={one.key} home={home} suggestion={one} />);
  }
  const isLearned = insights.rooms.some(({ driftPerHour }) => driftPerHour !== null);
  return (
    <Notice
      icon={Lightbulb}
      title={isLearned ? 'Nothing to suggest' : 'Still learning your rooms'}
      message={
        isLearned
          ? 'New suggestions appear here as the weather and your habits change.'
          : `Suggestions appear after about two weeks of ${insights.season}.`
      }
    />
  );
}
