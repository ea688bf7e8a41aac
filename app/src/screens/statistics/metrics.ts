import Droplet from 'lucide-react-native/icons/droplet';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';

export const METRICS = [
  { measure: 'temp', title: 'Temperature', subtitle: 'What each room measured', icon: Thermometer },
  {
    measure: 'target',
    title: 'Target',
    subtitle: 'What each room was set to',
    icon: Target,
    absent: { title: 'No target to show', message: 'Each chosen room was off during this time.' },
  },
  {
    measure: 'humidity',
    title: 'Humidity',
    subtitle: 'How damp the air was',
    icon: Droplet,
    absent: {
      title: 'No humidity readings',
      message: 'No device in the chosen rooms measured humidity during this time.',
    },
  },
  {
    measure: 'activeMinutes',
    title: 'Active hours',
    subtitle: 'How long each room heated or cooled',
    icon: Timer,
  },
] as const;

export type Metric = (typeof METRICS)[number];
