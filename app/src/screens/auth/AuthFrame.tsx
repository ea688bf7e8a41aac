import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Logo, Screen, Stack, Text } from '../../components';
import { makeStyles, radius, space } from '../../theme';

interface AuthFrameProps {
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthFrame({ title, message, onBack, children }: AuthFrameProps): ReactNode {
  const styles = useStyles();
  const circles = (
    <>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
    </>
  );
  return (
    <Screen backdrop={circles}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <Stack gap="xl" justify="center" style={styles.column}>
        <Stack align="center">
          <Logo />
          <Text variant="wordmark" tone="primary">
            Roomtide
          </Text>
          <Text variant="hero" role="heading" align="center">
            {title}
          </Text>
          <View style={styles.rule} />
          <Text tone="muted" align="center" style={styles.message}>
            {message}
          </Text>
        </Stack>
        <Stack gap="lg">{children}</Stack>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.xxl,
  },
  message: { maxWidth: '100%' },
  rule: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.primary },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    opacity: 0.06,
  },
  upperCircle: { width: 320, top: -120, right: -120 },
  lowerCircle: { width: 260, bottom: -110, left: -100 },
}));
