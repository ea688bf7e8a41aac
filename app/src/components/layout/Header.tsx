import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space, ThemeContext, useTheme } from '../../theme';
import { Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { FittedText } from '../display/FittedText';
import { Text } from '../display/Text';
import { column } from './column';

function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <ThemeContext value={theme.headerTheme ?? theme}>
        <Row gap="md" style={[column, styles.content]}>
          {children}
        </Row>
      </ThemeContext>
    </View>
  );
}

/** Home's header: the wordmark, then `children` (the home switcher), then `right` (the bell). */
export function BrandHeader({
  children,
  right,
}: PropsWithChildren<{ right?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <Text variant="wordmark" tone="primary" role="heading" allowFontScaling={false}>
        Roomtide
      </Text>
      {children ? <View style={styles.divider} /> : null}
      <Row grow>{children}</Row>
      {right}
    </HeaderBar>
  );
}

interface TabHeaderProps {
  title: string;
  eyebrow?: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** A centred title under an eyebrow, with room for an icon button on each side. */
export function TabHeader({ title, eyebrow, left, right }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row style={styles.side}>{left}</Row>
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="eyebrow" tone="primary" align="center" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <FittedText
          variant="header"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={!left && styles.topLevelTitle}
        >
          {title}
        </FittedText>
      </View>
      <Row justify="flex-end" style={styles.side}>
        {right}
      </Row>
    </HeaderBar>
  );
}

interface BackHeaderProps extends Omit<TabHeaderProps, 'left'> {
  /** Instead of going back one screen. */
  onBack?: () => void;
}

export function BackHeader({ onBack, ...header }: BackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const back = <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? navigation.goBack} />;
  return <TabHeader left={back} {...header} />;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.header,
    borderBottomWidth: size.border,
    borderBottomColor: colors.headerRule,
  },
  content: { minHeight: 64, paddingVertical: space.sm },
  divider: { width: 1, height: 24, backgroundColor: colors.border },
  side: { minWidth: size.touch },
  titles: { flex: 1 },
  topLevelTitle: { fontSize: 17, lineHeight: 22 },
}));
