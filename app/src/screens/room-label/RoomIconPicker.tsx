import { roomIconSchema, type RoomIcon } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { ROOM_ICONS } from '../../format';
import { makeStyles, radius, size, useTheme } from '../../theme';

interface RoomIconPickerProps {
  label: string;
  value: RoomIcon;
  onChange: (icon: RoomIcon) => void;
}

export function RoomIconPicker({ label, value, onChange }: RoomIconPickerProps): ReactNode {
  const styles = useStyles();
  const { colors, fill } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {roomIconSchema.options.map((icon) => (
        <Touchable
          key={icon}
          role="radio"
          aria-label={ROOM_ICONS[icon].label}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={[styles.choice, icon === value && styles.chosen]}
        >
          <Icon
            icon={ROOM_ICONS[icon].icon}
            size={22}
            color={icon === value ? fill('primary').foreground : colors.muted}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ fill }) => ({
  // On the narrowest phone, six icons reach into their card's padding.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: 6 * size.touch,
  },
  choice: {
    width: '16.66%',
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: fill('primary').background },
}));
