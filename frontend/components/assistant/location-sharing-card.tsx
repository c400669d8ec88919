import type { ReactElement } from 'react';

import type { LocationSharing } from '../../hooks/assistant/use-location-sharing';
import { useIsOnline } from '../../hooks/use-device';
import { useLocation } from '../../hooks/use-location';
import { RowGroup } from '../ui/card';
import { ListRow, SwitchRow } from '../ui/list-row';

function getDescription({ isOn, isPermissionMissing, coordinates }: LocationSharing): string {
  if (!isOn) return 'Off · the assistant will ask for a place';
  if (isPermissionMissing) return 'On, but Quadhop can’t see your location';
  return coordinates ? 'On · sent with messages, never stored' : 'On · finding your location';
}

export function LocationSharingCard({ sharing }: { sharing: LocationSharing }): ReactElement {
  const isOnline = useIsOnline();
  const { permission, enableLocation } = useLocation();
  return (
    <RowGroup>
      <SwitchRow
        label="Share my location"
        description={getDescription(sharing)}
        icon="location-outline"
        isOn={sharing.isOn}
        isDisabled={!isOnline}
        onChange={sharing.setIsOn}
      />
      {sharing.isPermissionMissing && (
        <ListRow
          label={permission === 'blocked' ? 'Open Settings' : 'Allow location'}
          description="To find events near you"
          icon="settings-outline"
          onPress={() => void enableLocation()}
        />
      )}
    </RowGroup>
  );
}
