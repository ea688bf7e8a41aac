import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function MoreScreen(): ReactElement {
  return <Text>More</Text>;
}
