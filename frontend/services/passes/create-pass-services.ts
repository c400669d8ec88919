import type { PassServices } from './pass-services';

export function createPassServices(): PassServices {
  return { push: { cancelAllReminders: async () => {} } };
}
