import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, type Tone } from '../../theme';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style' | 'testID'> {
  icon: LucideIcon;
  /** What a screen reader says. It should include `count`. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'ghost';
  tone?: Tone;
  /** A number on the corner, hidden at zero. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  tone,
  count = 0,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outline' && styles.outline, style]}
      {...rest}
    >
      <Icon icon={icon} tone={tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="eyebrow" tone="onPrimary" allowFontScaling={false} style={styles.digits}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: size.border },
  count: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  digits: { letterSpacing: 0 },
}));
