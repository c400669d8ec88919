import type { Confirmation } from '../stores/overlay-store';
import { useAction } from './use-action';
import { useOverlays } from './use-overlays';

export interface ConfirmedRequest {
  /** Asked first. Omit it for an action that needs no question. */
  confirmation?: Confirmation;
  perform(): Promise<unknown>;
  successMessage: string;
}

export interface ConfirmedAction {
  /** Resolves to true when the member confirmed and the write succeeded. */
  run(request: ConfirmedRequest): Promise<boolean>;
  isPending: boolean;
}

/** Runs a write that has no form: it asks first, and reports the result in a toast. */
export function useConfirmedAction(): ConfirmedAction {
  const { requestConfirmation, showToast, showErrorToast } = useOverlays();
  const action = useAction((request: ConfirmedRequest) => request.perform(), {
    onError: showErrorToast,
  });
  return {
    isPending: action.isPending,
    async run(request) {
      if (request.confirmation && !(await requestConfirmation(request.confirmation))) return false;
      const isDone = await action.run(request);
      if (isDone) showToast(request.successMessage);
      return isDone;
    },
  };
}
