import { useRef } from 'react';

/**
 * Drops the second tap of a double tap on a busy phone. A request shows as pending only one timer
 * after the press that sent it, and until then its button would send it again.
 */
export function useSinglePress(onPress: () => void): () => void {
  const pressed = useRef(false);
  return () => {
    if (pressed.current) return;
    pressed.current = true;
    setTimeout(() => setTimeout(() => (pressed.current = false)));
    onPress();
  };
}
