import { MIN_USABLE_DAYS, ON_TARGET_DEGREES, type SystemMode } from '@roomtide/core/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Sheet, Stack, Text } from '../../components';

function explanationsFor(season: SystemMode): Record<string, string> {
  const [warmest, below] = season === 'heating' ? ['warmest', 'below'] : ['coolest', 'above'];
  return {
    'What you saved': `Each room’s readings show how much ${season} it needs in any weather. That tells what it would have needed at its comfort temperature all day and night, and the difference is your saving. This is the ENERGY STAR method for connected thermostats.`,
    'The comfort temperature': `It comes from the room itself: the temperature it reached in the ${warmest} tenth of its hours. So a thriftier comfort setting moves this line too, and shows under “Your last change” instead.`,
    'The likely range': `It allows for odd days and for the method’s own error. When it includes zero, the saving is too small to tell. A room has no figure under ${MIN_USABLE_DAYS} days of ${season}, or if it does not follow the weather; the home’s figure leaves such rooms out.`,
    Suggestions: `Each one is tried on a model of your rooms, in the weather of your last season. The figure is ${season} time for the whole home, and energy usually falls by less. Two weeks after you apply it, the ${season} that really ran is compared with the weeks before, allowing for the weather.`,
    'On target': `The share of comfort time in which a room was no more than ${ON_TARGET_DEGREES}° ${below} its target.`,
    'What it cannot know': `Roomtide times valves and has no meter. An hour counts the same in every room, and kWh and money are estimates from the figures you enter. If you used a timer before, you had part of this saving already.`,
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
