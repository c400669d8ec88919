import { useEffect } from 'react';

const MAX_CLICK_DISTANCE_PIXELS = 10;

/**
 * On a phone, dragging the map's sheet cancels the press on the row under the finger. A browser
 * still sends that row a click when the mouse is released.
 */
export function useDragCancelsClick(): void {
  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let startY = 0;
    window.addEventListener('pointerdown', (event) => (startY = event.clientY), options);
    window.addEventListener(
      'click',
      (event) => {
        // A click from the keyboard has a `detail` of 0 and no position.
        const isDrag =
          event.detail > 0 && Math.abs(event.clientY - startY) > MAX_CLICK_DISTANCE_PIXELS;
        if (isDrag) event.stopPropagation();
      },
      options,
    );
    return () => controller.abort();
  }, []);
}
