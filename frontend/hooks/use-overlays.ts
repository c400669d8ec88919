import { getUserMessage } from '@quadhop/domain/errors/app-error';

import {
  closeDialog,
  hideToast,
  requestConfirmation,
  showMenu,
  showToast,
  useOverlayStore,
  type Dialog,
  type Toast,
} from '../stores/overlay-store';

function showErrorToast(error: unknown): void {
  showToast(getUserMessage(error), 'error');
}

const OVERLAY_ACTIONS = {
  showMenu,
  requestConfirmation,
  showToast,
  showErrorToast,
  closeDialog,
  hideToast,
};

/** The returned functions never change, so they are safe in dependency lists. */
export function useOverlays(): typeof OVERLAY_ACTIONS {
  return OVERLAY_ACTIONS;
}

export function useDialog(): Dialog | null {
  return useOverlayStore((state) => state.dialog);
}

export function useToast(): Toast | null {
  return useOverlayStore((state) => state.toast);
}
