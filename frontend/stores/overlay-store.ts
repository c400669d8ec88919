import type Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';

export interface MenuItem {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  isDestructive?: boolean;
  onPress(): void;
}

export interface Menu {
  title: string;
  items: MenuItem[];
}

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Dialog =
  | ({ type: 'menu' } & Menu)
  | ({ type: 'confirmation'; resolve(isConfirmed: boolean): void } & Confirmation);

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

interface OverlayState {
  dialog: Dialog | null;
  toast: Toast | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ dialog: null, toast: null }));

export function closeDialog(isConfirmed = false): void {
  const { dialog } = useOverlayStore.getState();
  useOverlayStore.setState({ dialog: null });
  if (dialog?.type === 'confirmation') dialog.resolve(isConfirmed);
}

export function showMenu(menu: Menu): void {
  closeDialog();
  useOverlayStore.setState({ dialog: { type: 'menu', ...menu } });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  closeDialog();
  return new Promise((resolve) => {
    useOverlayStore.setState({ dialog: { type: 'confirmation', ...confirmation, resolve } });
  });
}

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useOverlayStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}
