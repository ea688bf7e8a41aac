import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { size } from '../../theme';

interface FieldInView {
  scrollerRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  onScrollerLayout: (event: LayoutChangeEvent) => void;
}

/** A tall sheet shrinks to fit above the keyboard, which would cut off a field near its end. */
export function useFieldInView(): FieldInView {
  const scrollerRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function onScrollerLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hidden = top + height + size.keyboardClearance - layout.height;
      if (hidden > 0) scrollerRef.current?.scrollTo({ y: hidden, animated: false });
    });
  }

  return { scrollerRef, contentRef, onScrollerLayout };
}
