import type { Home } from '@roomtide/core/contract';
import type { ComponentType } from 'react';
import { useCurrentHome } from '../../api/useCurrentHome';
import { NoHomeScreen } from './NoHomeScreen';

/** Hands a screen the current home, and starts it afresh when the user switches to another. */
export function withHome<Props extends object>(
  Screen: ComponentType<Props & { home: Home }>,
): ComponentType<Omit<Props, 'home'>> {
  return function WithHome(props) {
    const home = useCurrentHome();
    return home ? <Screen key={home.id} {...(props as Props)} home={home} /> : <NoHomeScreen />;
  };
}
