import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  onboarded: boolean;
  currentHomeId: string | null;
}

export const usePreferences = create(
  persist<Preferences>(() => ({ onboarded: false, currentHomeId: null }), {
    name: 'roomtide.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function finishOnboarding(): void {
  usePreferences.setState({ onboarded: true });
}

export function selectHome(currentHomeId: string): void {
  usePreferences.setState({ currentHomeId });
}
