import { useNavigation } from '@react-navigation/native';
import type { Home } from '@roomtide/core/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Button, Text } from '../../components';

export function WayToInstaller({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  if (home.role !== 'owner') {
    return (
      <Text variant="caption" tone="muted">
        Ask the home’s owner, who can open installer mode.
      </Text>
    );
  }
  return (
    <Button
      label="Open installer mode"
      icon={KeyRound}
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('InstallerPin')}
    />
  );
}
