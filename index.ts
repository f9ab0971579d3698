import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readAppConfig } from './src/services/appConfig';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
