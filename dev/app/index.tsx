import { App } from '@roomtide/app/src/App';
import { registerRootComponent } from 'expo';
import { browserServices } from './browser-services';

registerRootComponent(function DevApp() {
  return <App services={browserServices} />;
});
