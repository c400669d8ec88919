import type { PassServices } from '@quadhop/frontend/services/passes/pass-services';

export function createDevPassServices(): PassServices {
  return { push: { cancelAllReminders: async () => {} } };
}
