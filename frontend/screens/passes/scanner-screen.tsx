import { isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';
import { useState, type ReactElement, type ReactNode } from 'react';

import { LiveScanner } from '../../components/passes/live-scanner';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { ScrollScreen } from '../../components/ui/screen';
import { Skeleton, SkeletonGroup } from '../../components/ui/skeleton';
import { useCamera } from '../../hooks/passes/use-camera';
import { useEvent } from '../../hooks/use-event';
import { useLinks } from '../../hooks/use-links';
import { useMember } from '../../hooks/use-member';
import type { RootScreenProps } from '../../navigation/routes';
import { RADII } from '../../styles/tokens';

function NoticeScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollScreen title="Scan passes" exit="close">
      {children}
    </ScrollScreen>
  );
}

function HostScanner({ event }: { event: CampusEvent }): ReactElement {
  const camera = useCamera();
  const { openSettings } = useLinks();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (camera.permission === 'denied' || camera.permission === 'blocked') {
    const isBlocked = camera.permission === 'blocked';
    const instruction = isBlocked
      ? 'Turn on Camera for Quadhop in Settings.'
      : 'Allow it to start scanning.';
    return (
      <NoticeScreen>
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message={`The camera reads your guests’ QR codes, and nothing is recorded. ${instruction}`}
          action={
            isBlocked
              ? { label: 'Open Settings', onPress: openSettings }
              : { label: 'Allow camera', onPress: camera.requestPermission }
          }
        />
      </NoticeScreen>
    );
  }
  if (hasCameraFailed) {
    return (
      <NoticeScreen>
        <EmptyState
          icon="videocam-off-outline"
          title="The camera didn’t start"
          message="Another app may be using it. Close that app and try again."
          action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
        />
      </NoticeScreen>
    );
  }
  return (
    <LiveScanner event={event} camera={camera} onCameraError={() => setHasCameraFailed(true)} />
  );
}

export function ScannerScreen({ route }: RootScreenProps<'Scanner'>): ReactElement {
  const { data: event, isLoading, error, retry } = useEvent(route.params.eventId);
  const member = useMember();
  if (event && isHostOrCoHost(event, member.id)) return <HostScanner event={event} />;

  return (
    <NoticeScreen>
      {isLoading && (
        <SkeletonGroup label="Loading the scanner">
          <Skeleton height={420} radius={RADII.sheet} />
        </SkeletonGroup>
      )}
      {error && <ErrorState title="The scanner didn’t load" error={error} onRetry={retry} />}
      {event === null && (
        <EmptyState
          icon="calendar-outline"
          title="Event unavailable"
          message="This event is no longer available, so its passes can’t be scanned."
        />
      )}
      {event && (
        <EmptyState
          icon="lock-closed-outline"
          title="Hosts only"
          message="Only this event’s host and co-hosts can scan its passes."
        />
      )}
    </NoticeScreen>
  );
}
