import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function InsightsScreen(): ReactElement {
  return <Text>Insights</Text>;
}
