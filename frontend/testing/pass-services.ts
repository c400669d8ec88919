import type { PassServices } from '../services/passes/pass-services';

export function createTestPassServices(): PassServices {
  return { push: { cancelAllReminders: async () => {} } };
}
