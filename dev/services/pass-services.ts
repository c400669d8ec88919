/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules fail to load on the other. */
import type { PassServices } from '@quadhop/frontend/services/passes/pass-services';

export function createDevPassServices(): PassServices {
  return process.env.EXPO_OS === 'web'
    ? require('../fakes/passes/browser-pass-services').browserPassServices
    : require('@quadhop/frontend/services/passes/create-pass-services').createPassServices();
}
