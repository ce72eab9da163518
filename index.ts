import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
