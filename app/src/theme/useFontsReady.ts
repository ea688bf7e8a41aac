import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useEffect, useState } from 'react';
import type { Services } from '../services';

const FONT_FILES = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** True once the fonts have loaded, or have failed and left the system's font in their place. */
export function useFontsReady({ loadFonts }: Services): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadFonts(FONT_FILES)]).then(() => setReady(true));
  }, [loadFonts]);
  return ready;
}
