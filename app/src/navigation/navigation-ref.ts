import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

/** Navigates from outside a screen, as a notification's banner does. */
export const navigationRef = createNavigationContainerRef<StackParams>();
