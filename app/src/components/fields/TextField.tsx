import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, makeStyles, radius, size, space, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { useInputFocus } from './useInputFocus';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  icon?: LucideIcon;
  /** A unit after the text, such as "kWh". */
  suffix?: string;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  icon,
  suffix,
  disabled,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, focusHandlers] = useInputFocus(input);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.refused,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} tone={focused ? 'primary' : 'muted'} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          keyboardAppearance={scheme}
          // Without it, the iPhone's number pads have no key that puts them away.
          enterKeyHint="done"
          // Keeps the keyboard up on the way to the next field.
          submitBehavior={input.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          style={styles.input}
          {...input}
          {...focusHandlers}
        />
        {suffix ? (
          <Text variant="label" tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  refused: { borderColor: colors.danger },
  disabled: { opacity: 0.55 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { flexShrink: 0 },
}));
