import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { Button, Icon, ListGroup, ListRow, Screen, Stack, Text } from '../../components';
import { makeStyles, radius, space } from '../../theme';

export interface PermissionStory {
  icon: LucideIcon;
  eyebrow: string;
  title: string;
  message: string;
  /** What happens to the data. */
  points: { icon: LucideIcon; title: string; subtitle: string }[];
}

interface PermissionExplainerProps extends PermissionStory {
  open: boolean;
  /** The system's own prompt is showing. */
  asking: boolean;
  onContinue: () => void;
  onClose: () => void;
}

/** Explains a permission, over the screen that needs it, before the system asks for it. */
export function PermissionExplainer({
  icon,
  eyebrow,
  title,
  message,
  points,
  open,
  asking,
  onContinue,
  onClose,
}: PermissionExplainerProps): ReactNode {
  const styles = useStyles();
  const footer = (
    <>
      <Button label="Continue" loading={asking} onPress={onContinue} />
      {/* Apple's review allows no way out here: the user declines in the system's own prompt. */}
      {Platform.OS !== 'ios' && (
        <Button label="Not now" variant="ghost" size="small" onPress={onClose} />
      )}
    </>
  );
  return (
    <Modal
      visible={open}
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen centred footer={footer}>
        <Stack gap="sm" align="center" style={styles.story}>
          <View style={[styles.ring, styles.outerRing]}>
            <View style={styles.ring}>
              <View style={styles.disc}>
                <Icon icon={icon} tone="onPrimary" size={32} />
              </View>
            </View>
          </View>
          <Text variant="eyebrow" tone="primary">
            {eyebrow}
          </Text>
          <Text variant="hero" role="heading" align="center">
            {title}
          </Text>
          <View style={styles.rule} />
          <Text tone="muted" align="center">
            {message}
          </Text>
        </Stack>
        <ListGroup>
          {points.map((point) => (
            <ListRow key={point.title} {...point} />
          ))}
        </ListGroup>
      </Screen>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  story: { marginBottom: space.md, paddingHorizontal: space.lg },
  ring: { padding: space.lg, borderRadius: radius.pill, backgroundColor: tint('primary', 0.2) },
  outerRing: { marginBottom: space.md, backgroundColor: tint('primary', 0.08) },
  disc: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.primary },
  rule: { width: 40, height: 3, borderRadius: 2, backgroundColor: tint('primary', 0.35) },
}));
