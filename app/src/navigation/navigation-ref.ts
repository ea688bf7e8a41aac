import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './types';

/** Navigates from outside a screen, as a notification's banner does. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function goHome(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
}

export function goToSavings(): void {
  const tab = { screen: 'Insights', params: { panel: 'savings' } };
  navigationRef.dispatch(StackActions.popTo('Tabs', tab));
}
