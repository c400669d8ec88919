/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules fail to load on the other. */
import { createBackendServices } from '@quadhop/frontend/services/firebase/backend-services';
import type { DeviceServices, Services } from '@quadhop/frontend/services/services';

import { createEmulatorClients } from './emulator-clients';
import { createDevHostingServices } from './hosting-services';
import { createDevPassServices } from './pass-services';

function loadDeviceServices(): DeviceServices {
  return process.env.EXPO_OS === 'web'
    ? require('../fakes/browser-device-services').browserDeviceServices
    : require('@quadhop/frontend/services/device/device-services').deviceServices;
}

export function createDevServices(): Services {
  const backendServices = createBackendServices(createEmulatorClients());
  return {
    ...backendServices,
    ...loadDeviceServices(),
    ...createDevHostingServices(backendServices.functions),
    ...createDevPassServices(),
  };
}
