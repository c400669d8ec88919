import type { CampusEvent } from '@quadhop/domain/events/event';
import {
  cancelEventContract,
  deleteEventContract,
  removeCoHostContract,
} from '@quadhop/domain/hosting/contracts';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';
import { formatCount } from '@quadhop/domain/format-count';

import type { Confirmation } from '../../stores/overlay-store';
import { useAction } from '../use-action';
import { useOverlays } from '../use-overlays';
import { useServices } from '../use-services';
import { useSession } from '../use-session';

/** Each action asks first, reports its result as a toast, and resolves to true when it was applied. */
export interface HostActions {
  isPending: boolean;
  cancelEvent(): Promise<boolean>;
  deleteEvent(): Promise<boolean>;
  leaveEvent(): Promise<boolean>;
  /** Removes a co-host, or their invitation. */
  removeCoHost(userId: string, name: string): Promise<boolean>;
}

function describeRevocation(event: CampusEvent): string {
  if (!event.rsvpCount || isEventCancelled(event)) return '';
  return `${formatCount(event.rsvpCount, 'guest')} will lose their pass. `;
}

export function useHostActions(event: CampusEvent): HostActions {
  const { functions } = useServices();
  const { uid } = useSession();
  const { requestConfirmation, showToast, showErrorToast } = useOverlays();
  const action = useAction((sendRequest: () => Promise<unknown>) => sendRequest(), {
    onError: showErrorToast,
  });
  const eventId = event.id;

  async function runConfirmed(
    confirmation: Confirmation,
    sendRequest: () => Promise<unknown>,
    successMessage: string,
  ): Promise<boolean> {
    const isApplied =
      (await requestConfirmation({ ...confirmation, isDestructive: true })) &&
      (await action.run(sendRequest));
    if (isApplied) showToast(successMessage);
    return isApplied;
  }

  return {
    isPending: action.isPending,
    cancelEvent: () =>
      runConfirmed(
        {
          title: 'Cancel this event?',
          message: `${describeRevocation(event)}It leaves the Events list, and its link says it was cancelled. You can’t undo this.`,
          confirmLabel: 'Cancel event',
          cancelLabel: 'Keep event',
        },
        () => functions.call(cancelEventContract, { eventId }),
        'Event cancelled',
      ),
    deleteEvent: () =>
      runConfirmed(
        {
          title: 'Delete this event?',
          message: `${describeRevocation(event)}The event, its flyer and its link are removed for everyone. You can’t undo this.`,
          confirmLabel: 'Delete event',
          cancelLabel: 'Keep event',
        },
        () => functions.call(deleteEventContract, { eventId }),
        'Event deleted',
      ),
    leaveEvent: () =>
      runConfirmed(
        {
          title: 'Stop co-hosting?',
          message:
            'You won’t be able to edit this event or scan its passes unless the host invites you again.',
          confirmLabel: 'Stop co-hosting',
        },
        () => functions.call(removeCoHostContract, { eventId, userId: uid }),
        'You’re no longer a co-host',
      ),
    removeCoHost: (userId, name) =>
      runConfirmed(
        {
          title: `Remove ${name}?`,
          message:
            'They won’t be able to edit this event or scan its passes unless you invite them again.',
          confirmLabel: 'Remove',
        },
        () => functions.call(removeCoHostContract, { eventId, userId }),
        `${name} was removed`,
      ),
  };
}
