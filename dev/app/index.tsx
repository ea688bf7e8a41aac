import { App } from '@roomtide/app/src/App';
import { startPresenceReporter } from '@roomtide/app/src/presence/reporter';
import { registerRootComponent } from 'expo';
import { browserServices } from './browser-services';

startPresenceReporter(browserServices);

registerRootComponent(function DevApp() {
  return <App services={browserServices} />;
});
