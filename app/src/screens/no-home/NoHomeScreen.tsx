import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { use, type ReactNode } from 'react';
import { BackHeader, EmptyState, Screen, TabHeader } from '../../components';

export function NoHomeState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={HousePlus}
      title="No rooms yet – add your base station"
      message="You need the serial and the pairing code that are printed on it."
      action={{ label: 'Add base station', onPress: () => navigation.navigate('AddHome') }}
    />
  );
}

/** Takes the place of any screen that is about a home, for a user who has none. */
export function NoHomeScreen(): ReactNode {
  const { name } = useRoute();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Screen header={isTab ? <TabHeader title={name} /> : <BackHeader title="No home" />}>
      <NoHomeState />
    </Screen>
  );
}
