import { App } from '@roomtide/app/src/App';
import { startPresenceReporter } from '@roomtide/app/src/presence/reporter';
import { registerRootComponent } from 'expo';
import { pretendServices } from './pretend-services';

startPresenceReporter(pretendServices);

registerRootComponent(function DevApp() {
  return <App services={pretendServices} />;
});
