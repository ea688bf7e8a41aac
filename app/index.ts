import './src/polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { API_URL } from './src/config';
import { startPresenceReporter } from './src/presence/reporter';
import { createPhoneServices } from './src/services/phone-services';

const services = createPhoneServices(API_URL);
startPresenceReporter(services);

registerRootComponent(() => createElement(App, { services }));
