import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const useAppearance = create<AppearanceState>()(
  persist((set) => ({ appearance: 'system', setAppearance: (appearance) => set({ appearance }) }), {
    name: 'roomtide.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
