import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { BackHeader, CheckRow, ListGroup, Screen, Section } from '../../components';
import { useAppearance } from '../../theme';

const CHOICES = [
  { choice: 'system', icon: Smartphone, title: 'Automatic', subtitle: 'Follows your phone' },
  { choice: 'light', icon: Sun, title: 'Light' },
  { choice: 'dark', icon: Moon, title: 'Dark' },
] as const;

export function AppearanceScreen(): ReactNode {
  const { appearance, setAppearance } = useAppearance();
  return (
    <Screen header={<BackHeader title="Appearance" />}>
      <Section title="Theme">
        <ListGroup>
          {CHOICES.map(({ choice, ...row }) => (
            <CheckRow
              key={choice}
              role="radio"
              checked={choice === appearance}
              onPress={() => setAppearance(choice)}
              {...row}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
