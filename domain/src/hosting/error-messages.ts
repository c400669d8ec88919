import type { ErrorMessages } from '../errors/error-details';
import { MAX_CO_HOST_COUNT } from './co-host-invite';

export const HOSTING_ERROR_MESSAGES = {
  notPrimaryHost: 'Only the host can do that.',
  editOfCancelledEvent: 'This event was cancelled, so it can’t be changed.',
  revisionConflict: 'Another host changed this event while you were editing.',
  capacityBelowRsvpCount: ({ rsvpCount }) =>
    rsvpCount === 1 ? '1 person is already going.' : `${rsvpCount} people are already going.`,
  hostNotClubAdmin:
    'The host is no longer an admin of this group. To save, the host must change “Host as”.',
  endTimeInPast: 'The end time has already passed.',
  venueNotFound: 'That venue is no longer listed. Choose another.',
  inviteeNotFound: 'No member has that address. Ask them to join Quadhop first.',
  inviteeIsCaller: 'That’s your own address.',
  inviteeAlreadyHost: 'They’re already hosting this event.',
  inviteToHiddenEvent: 'You can’t invite co-hosts while this event is hidden.',
  inviteNotFound: 'This invitation is no longer open.',
  coHostLimitReached: `An event can have at most ${MAX_CO_HOST_COUNT} co-hosts.`,
  songSearchFailed: 'Apple Music didn’t answer. Check your connection and try again.',
  imageTooLarge: 'That image is too large. Choose another.',
  imageTypeUnsupported: 'That file isn’t an image we can use. Choose another.',
  imageUnavailable: 'That image is no longer available. Add it again.',
} satisfies ErrorMessages;
