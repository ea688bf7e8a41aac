import { MIN_USABLE_DAYS, ON_TARGET_DEGREES, type SystemMode } from '@roomtide/core/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Sheet, Stack, Text } from '../../components';

function explanationsFor(season: SystemMode): Record<string, string> {
  return {
    'What you saved': `Each room’s readings show how much ${season} one degree takes there. Roomtide then goes through the same days again, with the same weather, sun and people, but with your comfort setting day and night. The difference is your saving.`,
    'Your comfort setting': `It is the one that each room had at the time. So a thriftier comfort setting moves this line too, and shows under “Your last change” instead.`,
    'The likely range': `It allows for odd days and for the method’s own error. It is wider after only a few weeks, and reaches further up where warmth may pass to the neighbours or the ground. A figure takes ${MIN_USABLE_DAYS} days of ${season}.`,
    Suggestions: `Each one is tried on the days that your rooms really had, and its figure is energy for the whole home. Two weeks after you apply it, those weeks are compared with what your old settings would have taken.`,
    'On target': `The share of comfort time in which a room was no more than ${ON_TARGET_DEGREES}° ${season === 'heating' ? 'below' : 'above'} its target.`,
    'kWh and money': `They come from your meter readings, or else from your yearly figure. A large room’s hour counts for more than a small one’s. If you used a timer before, you had part of this saving already.`,
  };
}

export function MethodSheet({
  season,
  onClose,
}: {
  season: SystemMode;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet icon={BookOpen} title="How this is worked out" onClose={onClose}>
      {Object.entries(explanationsFor(season)).map(([title, text]) => (
        <Stack key={title} gap="xs">
          <Text variant="strong" role="heading" aria-level={3}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {text}
          </Text>
        </Stack>
      ))}
    </Sheet>
  );
}
