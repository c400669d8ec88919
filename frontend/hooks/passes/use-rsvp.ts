import type { CampusEvent } from '@quadhop/domain/events/event';
import { cancelRsvpContract, createPassContract } from '@quadhop/domain/passes/contracts';
import { createActivePass } from '@quadhop/domain/passes/pass';

import { showToast } from '../../stores/overlay-store';
import {
  getTokenSecretName,
  ISSUED_TOKENS,
  PASS_EVENTS,
  UNSYNCED_PASS,
} from '../../stores/passes-stores';
import { useAction, type Action } from '../use-action';
import { useConfirmedAction } from '../use-confirmed-action';
import { useMember } from '../use-member';
import { useServices } from '../use-services';
import { useSession } from '../use-session';
import { useNotificationPermission } from './use-notification-permission';

/** Creates the member's pass for an event, or moves an existing one to this phone. */
export function useCreatePass(): Action<[event: CampusEvent]> {
  const { functions, system } = useServices();
  const session = useSession();
  const { isReminderEnabled } = useMember();
  const { permission, requestPermission } = useNotificationPermission();

  return useAction(async (event: CampusEvent) => {
    const eventId = event.id;
    const { token } = await functions.call(createPassContract, { eventId });
    const pass = createActivePass(eventId, session.uid, await system.getSha256(token), new Date());
    await session.storage
      .writeSecret(getTokenSecretName(eventId), token)
      .catch(() => showToast('This phone couldn’t save the pass for offline use.', 'error'));
    session.getStore(ISSUED_TOKENS).setState({ [eventId]: token });
    session.getStore(PASS_EVENTS).setState({ [eventId]: event });
    session.getStore(UNSYNCED_PASS).setState({ pass });
    system.playHaptic('success');
    if (isReminderEnabled && permission === 'undetermined') void requestPermission();
  });
}

const CANCEL_TEXT = {
  title: 'Cancel your RSVP?',
  message: 'Your pass stops working, and your spot can go to someone else.',
  confirmLabel: 'Cancel RSVP',
  successMessage: 'RSVP cancelled',
};

const REMOVE_TEXT = {
  title: 'Remove this pass?',
  message: 'It disappears from your passes.',
  confirmLabel: 'Remove pass',
  successMessage: 'Pass removed',
};

export interface RsvpCancellation {
  label: string;
  /** Asks first. Resolves to true once the pass is deleted. */
  run(): Promise<boolean>;
  isPending: boolean;
}

export function useCancelRsvp(eventId: string, isRevoked: boolean): RsvpCancellation {
  const { functions } = useServices();
  const session = useSession();
  const action = useConfirmedAction();
  const { successMessage, ...confirmationText } = isRevoked ? REMOVE_TEXT : CANCEL_TEXT;
  const confirmation = { ...confirmationText, cancelLabel: 'Keep my pass', isDestructive: true };

  async function deletePass(): Promise<void> {
    await functions.call(cancelRsvpContract, { eventId });
    session.getStore(UNSYNCED_PASS).setState({ pass: null });
    // The token no longer admits, so a failure to remove it does not fail the cancellation.
    await Promise.allSettled([session.storage.removeSecret(getTokenSecretName(eventId))]);
  }

  return {
    label: confirmation.confirmLabel,
    run: () => action.run({ confirmation, perform: deletePass, successMessage }),
    isPending: action.isPending,
  };
}
