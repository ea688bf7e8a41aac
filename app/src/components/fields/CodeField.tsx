import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { useInputFocus } from './useInputFocus';

const DIGITS = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange: (digits: string) => void;
  /** Called when the last digit is typed, pasted or filled in. */
  onComplete?: (code: string) => void;
  /** For a PIN: shows dots, and offers no autofill. */
  secret?: boolean;
  autoFocus?: boolean;
  disabled?: boolean;
}

/** What was typed or pasted into `before`, wherever the unseen caret stood. */
function addedTo(before: string, after: string): string {
  for (let caret = before.length; caret >= 0; caret -= 1) {
    const added = after.slice(caret, caret + after.length - before.length);
    if (before.slice(0, caret) + added + before.slice(caret) === after) return added;
  }
  return after;
}

/** One box per digit, drawn under a single input so that paste and autofill work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  secret,
  autoFocus,
  disabled,
  ...field
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [focused, focusHandlers] = useInputFocus({});

  // `maxLength` would cut a pasted "123 456" short before its space is removed.
  function change(text: string): void {
    const typed = text.replace(/\D/g, '');
    if (typed === value) return;
    // What no longer fits beside the old digits starts a new code.
    const digits = (typed.length > DIGITS ? addedTo(value, typed) : typed).slice(0, DIGITS);
    onChange(digits);
    if (digits.length === DIGITS) onComplete?.(digits);
  }

  const cursor = focused ? Math.min(value.length, DIGITS - 1) : null;
  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: DIGITS }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                Boolean(field.error) && styles.refused,
                place === cursor && styles.current,
              ]}
            >
              <Text variant="figureSmall">{secret && value[place] ? '•' : value[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChangeText={change}
          editable={!disabled}
          autoFocus={autoFocus}
          autoComplete={secret ? 'off' : 'one-time-code'}
          secureTextEntry={secret}
          inputMode="numeric"
          keyboardAppearance={scheme}
          // Android offers Paste only where there is a caret.
          caretHidden={Platform.OS !== 'android'}
          cursorColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...focusHandlers}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary, backgroundColor: tint('primary') },
  refused: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
