import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, size, space, useTheme, type Tone } from '../../theme';
import { Touchable } from '../base/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

type ChipValue = string | number | boolean | null;

export interface ChipOption<Value extends ChipValue> {
  value: Value;
  label: string;
  /** Said instead of a short label: "Monday" for "M". */
  spokenLabel?: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface GroupProps<Value extends ChipValue> {
  /** Names the choice for screen readers; not shown. */
  label: string;
  options: readonly ChipOption<Value>[];
  /** Chips as wide as their labels, over several lines. Otherwise they share one line. */
  wrap?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

interface ChipGroupProps<Value extends ChipValue> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

/** On a narrow phone a long label takes more than its equal share of the line. */
const leastWidth = (label: string): number => (label.length > 14 ? label.length * 8.4 : 0);

function ChipGroup<Value extends ChipValue>({
  label,
  options,
  wrap,
  tone = 'primary',
  disabled,
  role,
  isChosen,
  onPress,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors, fill } = useTheme();
  const { background, foreground } = fill(tone);
  const line = useWindowDimensions().width - 2 * space.lg + space.xs;
  const tooMany = options.length * (size.touch + space.xs) > line;
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[
        styles.group,
        (wrap || tooMany) && styles.wrapping,
        !wrap && options.length > 4 && styles.tight,
      ]}
    >
      {options.map((option) => {
        const chosen = isChosen(option.value);
        const color = chosen ? foreground : colors.text;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={chosen}
            disabled={disabled || option.disabled}
            onPress={() => onPress(option.value)}
            style={[
              styles.chip,
              wrap ? styles.hugging : { flex: 1, minWidth: leastWidth(option.label) },
              !wrap && tooMany && styles.fiveToALine,
              chosen && { backgroundColor: background, borderColor: background },
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipsProps<Value extends ChipValue> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice out of a few. */
export function Chips<Value extends ChipValue>({
  value,
  onChange,
  ...group
}: ChipsProps<Value>): ReactNode {
  return <ChipGroup role="radio" isChosen={(one) => one === value} onPress={onChange} {...group} />;
}

interface MultiChipsProps<Value extends ChipValue> extends GroupProps<Value> {
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
}

export function MultiChips<Value extends ChipValue>({
  value,
  onChange,
  ...group
}: MultiChipsProps<Value>): ReactNode {
  const isChosen = (one: Value): boolean => value.includes(one);
  const toggle = (one: Value): void =>
    onChange(isChosen(one) ? value.filter((other) => other !== one) : [...value, one]);
  return <ChipGroup role="checkbox" isChosen={isChosen} onPress={toggle} {...group} />;
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  tight: { gap: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Seven days then break into working week and weekend.
  fiveToALine: { minWidth: '17%' },
  hugging: { minWidth: size.touch, maxWidth: '100%', paddingHorizontal: 14 },
}));
