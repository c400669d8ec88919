import type { CampusEvent } from '@quadhop/domain/events/event';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '../../hooks/passes/use-camera';
import { useCheckInCount } from '../../hooks/passes/use-check-in-count';
import { useKeepAwake } from '../../hooks/passes/use-display';
import { useScanner } from '../../hooks/passes/use-scanner';
import { useIsOnline } from '../../hooks/use-device';
import { useNow } from '../../hooks/use-now';
import { SCANNER_COLORS } from '../../styles/passes-palette';
import { FIXED_COLORS, SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { useScreenInsets } from '../ui/screen-insets';
import { InverseHeader } from './inverse-header';
import { ScanHintPanel, ScanResultPanel } from './scan-panels';
import { getScanPresentation } from './scan-presentation';
import { Viewfinder } from './viewfinder';

function getSubtitle(event: CampusEvent, checkedInCount: number | null): string {
  if (event.status === 'cancelled') return 'Cancelled · every pass is revoked';
  if (event.status === 'hidden') return 'Hidden by moderator · no pass is valid';
  if (checkedInCount === null) return `${event.rsvpCount} going`;
  return `${checkedInCount} of ${event.rsvpCount} checked in`;
}

interface LiveScannerProps {
  event: CampusEvent;
  camera: Camera;
  onCameraError(): void;
}

export function LiveScanner({ event, camera, onCameraError }: LiveScannerProps): ReactElement {
  const insets = useScreenInsets();
  const now = useNow();
  const isOnline = useIsOnline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { scan, validScanCount, handleCode, retry } = useScanner(event.id);
  const checkedInCount = useCheckInCount(event.id, validScanCount);
  const result = scan === null || scan === 'checking' ? null : getScanPresentation(scan, now);
  const checkedInFraction = event.rsvpCount ? (checkedInCount ?? 0) / event.rsvpCount : 0;
  useKeepAwake();

  function renderPanel(): ReactElement {
    if (scan === 'checking') return <ScanHintPanel title="Checking…" message="One moment" />;
    if (result) {
      return (
        <ScanResultPanel {...result}>
          {scan?.status === 'failed' && (
            <Button label="Try again" variant="inverse" onPress={retry} style={styles.retry} />
          )}
        </ScanResultPanel>
      );
    }
    return isOnline ? (
      <ScanHintPanel
        icon="qr-code-outline"
        title="Point at a guest’s pass"
        message="It scans by itself. No names are shown."
      />
    ) : (
      <ScanHintPanel
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Passes can’t be checked until you reconnect."
      />
    );
  }

  return (
    <View style={styles.screen}>
      {camera.isActive && (
        <camera.Preview isTorchOn={isTorchOn} onCode={handleCode} onError={onCameraError} />
      )}
      <Viewfinder tone={result?.tone ?? 'neutral'} />
      <View style={styles.header}>
        <InverseHeader
          title={event.title}
          subtitle={getSubtitle(event, checkedInCount)}
          action={
            <IconButton
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'surface' : 'inverse'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { flex: checkedInFraction }]} />
        </View>
      </View>
      <View style={[styles.panel, { bottom: insets.bottom }]}>{renderPanel()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SCANNER_COLORS.ground },
  header: { backgroundColor: SCANNER_COLORS.panel },
  progressTrack: {
    height: 3,
    flexDirection: 'row',
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  progressFill: { backgroundColor: SCANNER_COLORS.success.frame },
  panel: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
  retry: { alignSelf: 'stretch', marginTop: SPACING.md },
});
