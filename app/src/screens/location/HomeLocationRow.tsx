import { useNavigation } from '@react-navigation/native';
import type { Home } from '@roomtide/core/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ListRow } from '../../components';
import { formatCoordinates } from './coordinates';

/** Where the home is. For the owner it opens the editor. */
export function HomeLocationRow({ home: { lat, lon, role } }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MapPin}
      title="Home location"
      subtitle={lat === null || lon === null ? 'Not set' : formatCoordinates({ lat, lon })}
      onPress={role === 'owner' ? () => navigation.navigate('HomeLocation') : undefined}
    />
  );
}
