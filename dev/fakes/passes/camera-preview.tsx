import { useViewfinderLayout } from '@quadhop/frontend/components/passes/viewfinder';
import { PassQrCode } from '@quadhop/frontend/components/passes/pass-qr-code';
import type { QrCameraProps } from '@quadhop/frontend/services/passes/pass-services';
import { FIXED_COLORS, RADII, SPACING } from '@quadhop/frontend/styles/tokens';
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

const REPORT_INTERVAL_MS = 150;
const MAX_CODE_LENGTH = 500;
const FIELD_HEIGHT = 36;

/**
 * The browser's stand-in for the camera. The text in its field is the code in view, and it is
 * reported many times a second, as the real camera does. A pasted screenshot is decoded into it.
 */
export function FakeCameraPreview({ isTorchOn, onCode }: QrCameraProps): ReactElement {
  const { size, top } = useViewfinderLayout();
  const [code, setCode] = useState('');

  const reportCode = useEffectEvent(() => onCode(code));
  useEffect(() => {
    if (!code) return;
    const intervalId = setInterval(() => reportCode(), REPORT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [code]);

  async function handlePaste({ clipboardData }: ClipboardEvent): Promise<void> {
    const image = [...clipboardData.files].find(({ type }) => type.startsWith('image/'));
    if (image) setCode((await decodeQrImage(image)) ?? 'The image holds no QR code');
  }

  const lightColor = isTorchOn ? '#8D9A96' : '#41514F';
  const background = `radial-gradient(circle at 50% ${top + size / 2}px, ${lightColor}, #1B2627 48%, #0C1416 85%)`;
  return (
    <div style={{ ...SCENE_STYLE, background }}>
      {code && (
        <div aria-hidden style={{ ...CODE_STYLE, top, height: size }}>
          <PassQrCode code={code} size={size * 0.68} />
        </div>
      )}
      <input
        aria-label="Code in view"
        placeholder="Paste a pass screenshot or its text"
        value={code}
        maxLength={MAX_CODE_LENGTH}
        onChange={(event) => setCode(event.target.value)}
        onPaste={(event) => void handlePaste(event)}
        onFocus={(event) => event.target.select()}
        style={{ ...FIELD_STYLE, top: top + size + SPACING.lg, width: size }}
      />
    </div>
  );
}

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  justifyContent: 'center',
};

const CODE_STYLE: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  alignItems: 'center',
  transform: 'rotate(-5deg)',
  filter: 'brightness(0.9) drop-shadow(0 12px 24px rgba(0, 0, 0, 0.45))',
};

const FIELD_STYLE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  height: FIELD_HEIGHT,
  padding: `0 ${SPACING.lg}px`,
  border: 0,
  borderRadius: RADII.pill,
  background: 'rgba(0, 0, 0, 0.3)',
  color: FIXED_COLORS.onTealSecondary,
  fontFamily: TYPOGRAPHY.footnote.fontFamily,
  fontSize: TYPOGRAPHY.footnote.fontSize,
  textAlign: 'center',
  textOverflow: 'ellipsis',
};
