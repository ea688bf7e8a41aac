import type { ViewStyle } from 'react-native';
import { size, space } from '../../theme';

/** The page's side margins on a phone, and a centred column on a tablet. */
export const column = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} satisfies ViewStyle;
