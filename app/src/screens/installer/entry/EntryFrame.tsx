import type { LucideIcon } from 'lucide-react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnlockedInstallation } from '../../../api/installer';
import { BackHeader, Button, IconTile, Notice, Screen, Stack, Text } from '../../../components';
import { InstallerTheme, space } from '../../../theme';
import { useShowInstallerMode } from './useShowInstallerMode';

interface EntryFrameProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

export function EntryFrame({ icon, title, message, children }: EntryFrameProps): ReactNode {
  const unlocked = useUnlockedInstallation();
  const show = useShowInstallerMode();
  return (
    <InstallerTheme>
      <Screen header={<BackHeader title="Installer mode" />}>
        {unlocked && (
          <Notice
            icon={LockOpen}
            message={`Installer mode is still open for ${unlocked.homeName}.`}
          >
            <Button label="Continue" size="small" onPress={() => show(unlocked)} />
          </Notice>
        )}
        <Stack gap="sm" align="center" style={styles.intro}>
          <IconTile icon={icon} size={56} />
          <Text variant="title" role="heading" aria-level={2} align="center">
            {title}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {message}
          </Text>
        </Stack>
        <Stack gap="lg">{children}</Stack>
      </Screen>
    </InstallerTheme>
  );
}

const styles = StyleSheet.create({ intro: { padding: space.md } });
