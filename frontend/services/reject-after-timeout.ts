import { AppError } from '@quadhop/domain/errors/app-error';

/** Rejects with `unreachable` unless `request` settles within `timeoutMs`. */
export function rejectAfterTimeout<T>(request: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new AppError('unreachable', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
