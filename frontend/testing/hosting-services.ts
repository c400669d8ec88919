import type { HostingServices } from '../services/hosting/hosting-services';

export function createTestHostingServices(): HostingServices {
  return {};
}
