import { useViewfinderLayout } from '@quadhop/frontend/components/passes/viewfinder';
import { PassQrCode } from '@quadhop/frontend/components/passes/pass-qr-code';
import type { QrCameraProps } from '@quadhop/frontend/services/passes/pass-services';
import { FIXED_COLORS, SPACING } from '@quadhop/frontend/styles/tokens';
import { TYPOGRAPHY } from '@quadhop/frontend/styles/typography';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ClipboardEvent,
  type CSSProperties,
  type ReactElement,
} from 'react';

import { decodeQrImage } from './decode-qr-image';
import { FAKE_STORAGE_KEYS } from './storage-keys';

const REPORT_INTERVAL_MS = 150;
const MAX_CODE_LENGTH = 500;

/**
 * The browser's stand-in for the camera. The viewfinder is an invisible text field whose text is
 * the code in view, reported many times a second as by a real camera. A pasted screenshot is
 * decoded into it, and a click takes the code away.
 */
export function FakeCameraPreview({ isTorchOn, onCode, onError }: QrCameraProps): ReactElement {
  const { size, top } = useViewfinderLayout();
  const [code, setCode] = useState('');

  useEffect(() => {
    if (localStorage.getItem(FAKE_STORAGE_KEYS.cameraFailure)) onError();
  }, [onError]);

  const reportCode = useEffectEvent(() => onCode(code));
  useEffect(() => {
    if (!code) return;
    const intervalId = setInterval(() => reportCode(), REPORT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [code]);

  async function handlePaste(event: ClipboardEvent): Promise<void> {
    event.preventDefault();
    const image = [...event.clipboardData.files].find(({ type }) => type.startsWith('image/'));
    if (image) setCode((await decodeQrImage(image)) ?? 'The image holds no QR code');
    else setCode(event.clipboardData.getData('text').trim().slice(0, MAX_CODE_LENGTH));
  }

  const lightColor = isTorchOn ? '#8D9A96' : '#41514F';
  const background = `radial-gradient(circle at 50% ${top + size / 2}px, ${lightColor}, #1B2627 48%, #0C1416 85%)`;
  return (
    <div style={{ ...SCENE_STYLE, background }}>
      <div style={{ ...VIEWFINDER_STYLE, top, width: size, height: size }}>
        {code ? (
          <div aria-hidden style={CODE_STYLE}>
            <PassQrCode code={code} size={size * 0.72} />
          </div>
        ) : (
          <span style={HINT_STYLE}>
            The preview has no camera. Click here, then paste a screenshot of a pass or its code’s
            text.
          </span>
        )}
        <input
          aria-label="Code in view"
          value={code}
          maxLength={MAX_CODE_LENGTH}
          onChange={(event) => setCode(event.target.value)}
          onPaste={(event) => void handlePaste(event)}
          onClick={() => setCode('')}
          style={FIELD_STYLE}
        />
      </div>
    </div>
  );
}

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  justifyContent: 'center',
};

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  display: 'grid',
  placeItems: 'center',
};

const CODE_STYLE: CSSProperties = {
  display: 'flex',
  transform: 'rotate(-5deg)',
  filter: 'brightness(0.9) drop-shadow(0 12px 24px rgba(0, 0, 0, 0.45))',
};

const HINT_STYLE: CSSProperties = {
  padding: SPACING.xxl,
  color: FIXED_COLORS.onTealSecondary,
  fontFamily: TYPOGRAPHY.footnote.fontFamily,
  fontSize: TYPOGRAPHY.footnote.fontSize,
  lineHeight: 1.4,
  textAlign: 'center',
};

const FIELD_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
