import { useOverlays } from '../use-overlays';
import { useServices } from '../use-services';

/** Returns an action that opens the share sheet with an image. A failure is shown as a toast. */
export function useShareImage(): (url: string) => void {
  const { shareImage } = useServices();
  const { showToast } = useOverlays();
  return (url) =>
    void shareImage(url).catch(() => showToast('That image couldn’t be shared.', 'error'));
}
