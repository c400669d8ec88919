import type {
  Contract,
  RequestInput,
  RequestOutput,
  ResponseInput,
  ResponseOutput,
} from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';

import type { FunctionsService } from '../services/services';

/** Validates requests and responses as the real service does. A call with no handler is `unreachable`. */
export class FakeFunctions implements FunctionsService {
  readonly calls: { name: string; request: unknown }[] = [];
  private readonly handlers = new Map<string, (request: never) => unknown>();

  setHandler<C extends Contract>(
    contract: C,
    handler: (request: RequestOutput<C>) => ResponseInput<C> | Promise<ResponseInput<C>>,
  ): void {
    this.handlers.set(contract.name, handler);
  }

  getRequests<C extends Contract>(contract: C): RequestInput<C>[] {
    return this.calls
      .filter(({ name }) => name === contract.name)
      .map(({ request }) => request as RequestInput<C>);
  }

  async call<C extends Contract>(
    contract: C,
    request: RequestInput<C>,
  ): Promise<ResponseOutput<C>> {
    this.calls.push({ name: contract.name, request });
    const handler = this.handlers.get(contract.name);
    if (!handler) throw new AppError('unreachable', `no handler is set for ${contract.name}`);
    const response = await handler(contract.requestSchema.parse(request) as never);
    return contract.responseSchema.parse(response) as ResponseOutput<C>;
  }
}
