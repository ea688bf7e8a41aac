import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/**
 * Tracks an input's focus, and tells a surrounding sheet, which only rises above the keyboard
 * for inputs that it knows of. This is the sheet library's recipe for custom inputs.
 */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [focused, setFocused] = useState(false);
  const keyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  return [
    focused,
    {
      onFocus(event) {
        setFocused(true);
        keyboard?.set({ ...keyboard.get(), target: event.nativeEvent.target });
        onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        if (keyboard && keyboard.get().target === event.nativeEvent.target) {
          keyboard.set({ ...keyboard.get(), target: undefined });
        }
        onBlur?.(event);
      },
    },
  ];
}
