import type { FunctionsService } from '../services';
import type { HostingServices } from './hosting-services';

export function createHostingServices(_functions: FunctionsService): HostingServices {
  return {};
}
