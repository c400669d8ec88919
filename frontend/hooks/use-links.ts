import { useMemo } from 'react';

import { showToast } from '../stores/overlay-store';
import { useServices } from './use-services';

export interface Links {
  openUrl(url: string): void;
  openSettings(): void;
  shareLink(link: { title: string; url: string }): void;
  copyLink(url: string): void;
}

/** Returns actions that leave the app or use the clipboard. A failure is shown as a toast. */
export function useLinks(): Links {
  const { system } = useServices();
  return useMemo(
    () => ({
      openUrl: (url) =>
        void system.openUrl(url).catch(() => showToast('That link couldn’t be opened.', 'error')),
      openSettings: () =>
        void system.openSettings().catch(() => showToast('Settings couldn’t be opened.', 'error')),
      shareLink: (link) =>
        void system
          .shareLink(link)
          .catch(() => showToast('That link couldn’t be shared.', 'error')),
      copyLink: (url) =>
        void system.copyText(url).then(
          () => showToast('Link copied'),
          () => showToast('That link couldn’t be copied.', 'error'),
        ),
    }),
    [system],
  );
}
