import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTarget } from '../../format';
import { Text } from '../display/Text';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the notch under the finger, or with null the value again. */
export type ShowDragged = (temp: number | null) => void;

export interface DialReading {
  /** Null is off. */
  value: number | null;
  min: number;
  max: number;
  heading: string;
  caption: string;
  disabled: boolean;
}

interface DialReadoutProps extends DialReading {
  ref: Ref<ShowDragged>;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** The dial's value, written and spoken. It is all that React redraws during a drag. */
export function DialReadout({
  ref,
  value,
  min,
  max,
  heading,
  caption,
  disabled,
  onStep,
  children,
}: DialReadoutProps): ReactNode {
  const [dragged, setDragged] = useState<number | null>(null);
  useImperativeHandle(ref, () => setDragged, []);
  const shown = dragged ?? value;

  return (
    <View
      accessible
      // Unlike role="slider", this gives VoiceOver its swipe up and down.
      accessibilityRole="adjustable"
      aria-label="Target temperature"
      aria-disabled={disabled}
      // Native views take only whole numbers here; the text is what is spoken.
      aria-valuemin={Math.floor(min)}
      aria-valuemax={Math.ceil(max)}
      aria-valuenow={Math.round(shown ?? min)}
      aria-valuetext={formatTarget(shown)}
      accessibilityHint={caption}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (!disabled) onStep(actionName === 'increment' ? 1 : -1);
      }}
    >
      {children}
      <View style={[StyleSheet.absoluteFill, styles.readout]}>
        <Text variant="eyebrow" tone="muted" maxFontSizeMultiplier={1.3}>
          {dragged === min || dragged === max ? 'Room limit' : heading}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.1}>
          {formatTarget(shown)}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', justifyContent: 'center', paddingBottom: 14 },
});
