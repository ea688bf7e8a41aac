import { useNavigation } from '@react-navigation/native';
import { MIN_USABLE_DAYS, type Home, type Savings, type SystemMode } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Button, Text } from '../../../components';

type Missing = Exclude<Savings, { status: 'ready' }>;

/** An outdoor sensor does without a location. */
function needsLocation(home: Home, savings: Missing): boolean {
  return home.lat === null && savings.status === 'noOutdoor';
}

function whatIsMissing(savings: Missing, season: SystemMode, home: Home): [string, string] {
  if (needsLocation(home, savings)) {
    return [
      'Savings need the weather',
      `Once ${home.role === 'owner' ? 'you have' : 'the owner has'} set the home’s location or added an outdoor sensor, a figure follows after ${MIN_USABLE_DAYS} days of ${season}.`,
    ];
  }
  switch (savings.status) {
    case 'fewDays':
      return [
        'Not enough data yet',
        `Savings need ${MIN_USABLE_DAYS} days with at least half an hour of ${season}. This period has ${savings.usableDays || 'none'}.`,
      ];
    case 'noOutdoor':
      return [
        'Weather unavailable',
        'Savings need the outdoor temperature, which is not coming in. Days count again once it does.',
      ];
    case 'poorFit':
      return [
        'No room temperatures',
        'Savings need each room’s temperature, and none was recorded in this period.',
      ];
    default:
      return ['No figure', 'Savings cannot be worked out for this period.'];
  }
}

export function NoFigure({
  home,
  savings,
  season,
}: {
  home: Home;
  savings: Missing;
  season: SystemMode;
}): ReactNode {
  const navigation = useNavigation();
  const [title, message] = whatIsMissing(savings, season, home);
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      {needsLocation(home, savings) && home.role === 'owner' && (
        <Button
          size="small"
          label="Set location"
          onPress={() => navigation.navigate('HomeLocation')}
        />
      )}
    </>
  );
}
