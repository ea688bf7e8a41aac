import { DATA_KEPT } from '@roomtide/core/words';
import Bell from 'lucide-react-native/icons/bell';
import Bug from 'lucide-react-native/icons/bug';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Gauge from 'lucide-react-native/icons/gauge';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Plane from 'lucide-react-native/icons/plane';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { BackHeader, Button, ListGroup, ListRow, Screen, Section } from '../../components';
import type { ScreenProps } from '../../navigation/types';

const ICONS = {
  person: User,
  presence: MapPin,
  notifications: Bell,
  phone: Smartphone,
  home: House,
  climate: ChartLine,
  meter: Gauge,
  modes: Plane,
  invitations: Mail,
  support: Headset,
  weather: CloudSun,
  voice: Mic,
  crashes: Bug,
};

export function DataKeptScreen({ navigation }: ScreenProps<'DataKept'>): ReactNode {
  return (
    <Screen header={<BackHeader title="What data is kept" />}>
      {Object.entries(DATA_KEPT).map(([title, rows]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map(({ topic, ...row }) => (
              <ListRow key={row.title} icon={ICONS[topic]} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Button
        label="Delete my data"
        variant="outline"
        tone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
