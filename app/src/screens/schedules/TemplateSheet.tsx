import type { SystemMode } from '@roomtide/core/contract';
import { SCHEDULE_TEMPLATES, levelTemp, type TemplateKey } from '@roomtide/core/schedule';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Sheet } from '../../components';
import { ROOM_ICONS, formatTempShort } from '../../format';

const CHOICES: { key: TemplateKey; icon: LucideIcon; about: string }[] = [
  { key: 'outAtWork', icon: Briefcase, about: 'Mornings, evenings and all weekend' },
  { key: 'homeAllDay', icon: House, about: 'From getting up until bedtime' },
  { key: 'bedroom', icon: ROOM_ICONS.bedroom.icon, about: 'For waking and going to bed' },
  { key: 'bathroom', icon: ROOM_ICONS.bathroom.icon, about: 'Mornings and evenings' },
  { key: 'blank', icon: CalendarPlus, about: 'Add every block yourself' },
];

interface TemplateSheetProps {
  season: SystemMode;
  onChoose: (template: TemplateKey) => void;
  onClose: () => void;
}

export function TemplateSheet({ season, onChoose, onClose }: TemplateSheetProps): ReactNode {
  return (
    <Sheet title="New schedule" subtitle="Choose a start, then make it yours." onClose={onClose}>
      <ListGroup>
        {CHOICES.map(({ key, icon, about }) => (
          <ListRow
            key={key}
            icon={icon}
            title={key === 'blank' ? 'An empty week' : SCHEDULE_TEMPLATES[key].name}
            subtitle={about}
            value={
              key === 'blank'
                ? undefined
                : formatTempShort(levelTemp(SCHEDULE_TEMPLATES[key], season, 'comfort'))
            }
            onPress={() => onChoose(key)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
