import type { Geofence, Home } from '@roomtide/core/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useGeofence } from '../../api/geofence';
import {
  BackHeader,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { formatCoordinates } from '../location/coordinates';
import { withHome } from '../no-home/withHome';
import { StationNotice } from '../station/StationNotice';
import { GeofenceSwitches } from './GeofenceSwitches';
import { AreaMap } from './map/AreaMap';
import { ModeRules } from './ModeRules';
import { formatDistance } from './presence-words';
import { WhoIsHome } from './WhoIsHome';

export const GeofencingScreen = withHome(function Geofencing({
  home,
  navigation,
}: ScreenProps<'Geofencing'> & { home: Home }): ReactNode {
  const { geofencing } = useServices();
  const query = useGeofence(home.id);
  const onEditArea = home.role === 'owner' ? () => navigation.navigate('HomeArea') : undefined;
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Geofencing" />}
      onRefresh={query.refetch}
    >
      {!geofencing.available && (
        <Notice
          icon={Smartphone}
          title="Geofencing needs the phone app"
          message="A browser cannot tell when you leave or come home. To be counted, turn on Count me in with the Roomtide app on your phone."
        />
      )}
      <QueryView query={query}>
        {(geofence) => <Settings home={home} geofence={geofence} onEditArea={onEditArea} />}
      </QueryView>
    </Screen>
  );
});

interface SettingsProps {
  home: Home;
  geofence: Geofence;
  /** Only for the owner. */
  onEditArea?: () => void;
}

function Settings({ home, geofence, onEditArea }: SettingsProps): ReactNode {
  const { enabled, location, radiusM } = geofence;
  if (!location) {
    return (
      <EmptyState
        icon={MapPin}
        title="Save energy when nobody’s home"
        message={`Roomtide can switch to Away when the last person leaves. First ${onEditArea ? 'it needs' : 'the owner needs to set'} the home’s location.`}
        action={onEditArea && { label: 'Set location', onPress: onEditArea }}
      />
    );
  }
  return (
    <>
      {enabled && <StationNotice home={home} />}
      <GeofenceSwitches home={home} geofence={geofence} />
      {enabled && <WhoIsHome home={home} geofence={geofence} />}
      <Section title="Home area">
        <AreaMap pin={location} radiusM={radiusM} height={200} />
        <ListGroup>
          <ListRow
            icon={MapPin}
            title={`Within ${formatDistance(radiusM)}`}
            subtitle={formatCoordinates(location)}
            onPress={onEditArea}
          />
        </ListGroup>
      </Section>
      <ModeRules home={home} geofence={geofence} />
    </>
  );
}
