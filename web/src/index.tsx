import './without-eval';
import { App } from '@roomtide/app/src/App';
import { registerRootComponent } from 'expo';
import { browserServices } from './services';

registerRootComponent(function WebApp() {
  return <App services={browserServices} />;
});

// Lets the app open without a network. Browsers offer it over HTTPS only.
if (window.isSecureContext) {
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch(browserServices.crashReporter.record);
}
