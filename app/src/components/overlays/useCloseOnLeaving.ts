import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Closes a sheet on Android's back button, and when a notification opens another screen under it. */
export function useCloseOnLeaving(onClose: () => void): void {
  const navigation = use(NavigationContext);
  const close = useEffectEvent(onClose);

  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);
}
