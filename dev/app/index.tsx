import { App } from '@roomtide/app/src/App';
import { registerRootComponent } from 'expo';

registerRootComponent(function DevApp() {
  return <App />;
});
