import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { ListRow, type ListRowProps } from '../display/ListRow';

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'value' | 'disabled' | 'aria-label'
> {
  checked: boolean;
  onPress: () => void;
  /** `radio` where only one row of the group can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function CheckRow({ checked, role = 'checkbox', ...row }: CheckRowProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useTheme().fill('primary');
  return (
    <ListRow
      role={role}
      aria-label={row.title}
      aria-checked={checked}
      accessibilityHint={row.subtitle}
      right={
        <View style={[styles.mark, styles[role], checked && styles.checked]}>
          {checked && <Icon icon={Check} size={16} color={foreground} />}
        </View>
      }
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colors, fill }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.border,
    borderColor: colors.muted,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.pill },
  checked: { borderWidth: 0, backgroundColor: fill('primary').background },
}));
