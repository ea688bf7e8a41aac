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

/** These are promises: change them, and docs/household.md, with whatever the server stores. */
const KEPT = {
  'About you': [
    {
      icon: User,
      title: 'Name and e-mail address',
      subtitle:
        'Seen by your household, and by anyone you invite. Kept until you delete your account.',
    },
    {
      icon: MapPin,
      title: 'Whether you are at home',
      subtitle:
        'Only if you turn on geofencing, and only the latest “home” or “away” with its time. Never where you are.',
    },
    {
      icon: Bell,
      title: 'Notifications',
      subtitle: 'For two years, or until you delete them or leave the home.',
    },
    {
      icon: Smartphone,
      title: 'On this phone',
      subtitle: 'Your sign-in, and a copy of your homes to show offline. Signing out clears both.',
    },
  ],
  'About a home': [
    {
      icon: House,
      title: 'Rooms, schedules and location',
      subtitle: 'Until the home is deleted. That also deletes everything else in this group.',
    },
    {
      icon: ChartLine,
      title: 'Room climate',
      subtitle:
        'Temperatures, humidity, running time, open windows and the reason for each target, such as Away. For two years.',
    },
    {
      icon: Gauge,
      title: 'Meter readings and prices',
      subtitle: 'Without who typed them, until someone deletes them.',
    },
    {
      icon: Plane,
      title: 'Past modes',
      subtitle:
        'With who started them. Those started by geofencing name nobody, and go after a week.',
    },
    {
      icon: Mail,
      title: 'Invitations',
      subtitle: 'The invited address, until there is an answer. Two weeks at most.',
    },
    {
      icon: Headset,
      title: 'Support codes',
      subtitle: 'Who used one, for 90 days after it ends.',
    },
  ],
  'Shared with others': [
    {
      icon: CloudSun,
      title: 'The weather service',
      subtitle: 'The home’s area, to about a kilometre.',
    },
    {
      icon: Headset,
      title: 'An installer you let in',
      subtitle: 'Rooms and devices. No members, location or holidays, nor who is at home.',
    },
    {
      icon: Mic,
      title: 'A voice assistant you link',
      subtitle: 'The names and climate of your rooms, when it asks.',
    },
    {
      icon: Bug,
      title: 'Crash reports',
      subtitle:
        'Google’s Crashlytics gets the error and details of the phone, without your name or e-mail address.',
    },
  ],
};

export function DataKeptScreen({ navigation }: ScreenProps<'DataKept'>): ReactNode {
  return (
    <Screen header={<BackHeader title="What data is kept" />}>
      {Object.entries(KEPT).map(([title, rows]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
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
