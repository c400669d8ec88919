import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app';
import { deviceServices } from './services/device/device-services';
import { createBackendServices } from './services/firebase/backend-services';
import { createFirebaseClients } from './services/firebase/firebase-clients';
import { readFirebaseOptions } from './services/firebase/firebase-options';
import { createHostingServices } from './services/hosting/create-hosting-services';
import { createPassServices } from './services/passes/create-pass-services';
import type { Services } from './services/services';

const backendServices = createBackendServices(createFirebaseClients(readFirebaseOptions()));
const services: Services = {
  ...backendServices,
  ...deviceServices,
  ...createHostingServices(backendServices.functions),
  ...createPassServices(),
};

registerRootComponent(() => createElement(App, { services }));
