import type { RoomIcon, SystemMode } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Lamp from 'lucide-react-native/icons/lamp';
import Monitor from 'lucide-react-native/icons/monitor';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import Utensils from 'lucide-react-native/icons/utensils';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { orGeneric } from './generic';

interface Sign {
  icon: LucideIcon;
  label: string;
}

export const ROOM_ICONS = orGeneric<RoomIcon, Sign>(
  {
    living: { icon: Sofa, label: 'Living room' },
    bedroom: { icon: BedDouble, label: 'Bedroom' },
    kitchen: { icon: CookingPot, label: 'Kitchen' },
    bathroom: { icon: Bath, label: 'Bathroom' },
    office: { icon: Monitor, label: 'Office' },
    dining: { icon: Utensils, label: 'Dining room' },
    nursery: { icon: Baby, label: 'Nursery' },
    hall: { icon: DoorClosed, label: 'Hall' },
    laundry: { icon: WashingMachine, label: 'Laundry' },
    gym: { icon: Dumbbell, label: 'Gym' },
    garage: { icon: Warehouse, label: 'Garage' },
    other: { icon: Lamp, label: 'Other' },
  },
  { icon: Lamp, label: 'Room' },
);

/** Each can be spread into a `Badge`. */
export const SEASONS: Record<SystemMode, Sign & { tone: SystemMode }> = {
  heating: { icon: Flame, label: 'Heating', tone: 'heating' },
  cooling: { icon: Snowflake, label: 'Cooling', tone: 'cooling' },
};
