import type { HostingServices } from '@quadhop/frontend/services/hosting/hosting-services';
import type { FunctionsService } from '@quadhop/frontend/services/services';

export function createDevHostingServices(_functions: FunctionsService): HostingServices {
  return {};
}
