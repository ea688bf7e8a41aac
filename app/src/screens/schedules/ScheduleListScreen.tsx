import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ScheduleListScreen(): ReactElement {
  return <Text>Schedules</Text>;
}
