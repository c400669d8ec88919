import type { Coordinates } from '@quadhop/domain/geo/distance';
import { useState } from 'react';

import { useAction } from '../use-action';
import { useLocation } from '../use-location';
import { useMember, useUpdateMember } from '../use-member';
import { useOverlays } from '../use-overlays';

export interface LocationSharing {
  isOn: boolean;
  /** True when sharing is on but the phone does not let the app see its location. */
  isPermissionMissing: boolean;
  /** The only coordinates that may reach the assistant. Null while sharing is off. */
  coordinates: Coordinates | null;
  setIsOn(isOn: boolean): void;
}

export function useLocationSharing(): LocationSharing {
  const member = useMember();
  const updateMember = useUpdateMember();
  const { permission, coordinates, enableLocation } = useLocation();
  const { showErrorToast } = useOverlays();
  const [requestedIsOn, setRequestedIsOn] = useState(false);

  const update = useAction(
    async (shareLocationWithAssistant: boolean) => {
      setRequestedIsOn(shareLocationWithAssistant);
      await updateMember({ shareLocationWithAssistant });
      if (shareLocationWithAssistant && permission === 'undetermined') await enableLocation();
    },
    { onError: showErrorToast },
  );

  // Turning sharing off takes effect at once, before the server has stored it.
  const isOn = update.isPending ? requestedIsOn : member.shareLocationWithAssistant;
  return {
    isOn,
    isPermissionMissing: isOn && permission !== null && permission !== 'granted',
    coordinates: isOn ? coordinates : null,
    setIsOn: (nextIsOn) => void update.run(nextIsOn),
  };
}
