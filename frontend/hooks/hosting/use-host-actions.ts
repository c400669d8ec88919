import type { CampusEvent } from '@quadhop/domain/events/event';
import {
  cancelEventContract,
  deleteEventContract,
  removeCoHostContract,
} from '@quadhop/domain/hosting/contracts';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';
import { formatCount } from '@quadhop/domain/format-count';

import { useConfirmedAction } from '../use-confirmed-action';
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
  const { run, isPending } = useConfirmedAction();
  const eventId = event.id;

  return {
    isPending,
    cancelEvent: () =>
      run({
        confirmation: {
          title: 'Cancel this event?',
          message: `${describeRevocation(event)}The event leaves the list, and its link says it was cancelled. You can’t undo this.`,
          confirmLabel: 'Cancel event',
          cancelLabel: 'Keep event',
          isDestructive: true,
        },
        perform: () => functions.call(cancelEventContract, { eventId }),
        successMessage: 'Event cancelled',
      }),
    deleteEvent: () =>
      run({
        confirmation: {
          title: 'Delete this event?',
          message: `${describeRevocation(event)}The event, its flyer and its link are removed for everyone. You can’t undo this.`,
          confirmLabel: 'Delete event',
          cancelLabel: 'Keep event',
          isDestructive: true,
        },
        perform: () => functions.call(deleteEventContract, { eventId }),
        successMessage: 'Event deleted',
      }),
    leaveEvent: () =>
      run({
        confirmation: {
          title: 'Stop co-hosting?',
          message:
            'You won’t be able to edit this event or scan its passes unless the host invites you again.',
          confirmLabel: 'Stop co-hosting',
          isDestructive: true,
        },
        perform: () => functions.call(removeCoHostContract, { eventId, userId: uid }),
        successMessage: 'You’re no longer a co-host',
      }),
    removeCoHost: (userId, name) =>
      run({
        confirmation: {
          title: `Remove ${name}?`,
          message:
            'They won’t be able to edit this event or scan its passes unless you invite them again.',
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        perform: () => functions.call(removeCoHostContract, { eventId, userId }),
        successMessage: `${name} was removed`,
      }),
  };
}
