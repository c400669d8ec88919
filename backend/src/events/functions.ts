import { FUNCTIONS_REGION } from '@quadhop/domain/campus';
import {
  answerCoHostInviteContract,
  cancelEventContract,
  deleteEventContract,
  findInviteeContract,
  inviteCoHostContract,
  removeCoHostContract,
  resolveShareLinkContract,
  saveEventContract,
} from '@quadhop/domain/hosting/contracts';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { MAIL_SECRETS } from '../mail/mailer';
import { defineMemberCallable } from '../platform/callable';
import { createServerContext } from '../platform/context';
import { defineHttpEndpoint } from '../platform/http-endpoint';
import { cancelEvent as handleCancelEvent } from './cancel-event';
import * as coHostRole from './co-host-role';
import { deleteEvent as handleDeleteEvent } from './delete-event';
import * as invites from './invite-co-host';
import { runNotificationJob } from './notification-queue';
import { saveEvent as handleSaveEvent } from './save-event';
import { resolveShareLink as handleResolveShareLink } from './share-link';
import { getSharePage as handleGetSharePage } from './share-page';

export const saveEvent = defineMemberCallable(saveEventContract, handleSaveEvent);
export const cancelEvent = defineMemberCallable(cancelEventContract, handleCancelEvent);
export const deleteEvent = defineMemberCallable(deleteEventContract, handleDeleteEvent);

export const findInvitee = defineMemberCallable(findInviteeContract, invites.findInvitee);
export const inviteCoHost = defineMemberCallable(inviteCoHostContract, invites.inviteCoHost);
export const answerCoHostInvite = defineMemberCallable(
  answerCoHostInviteContract,
  coHostRole.answerCoHostInvite,
);
export const removeCoHost = defineMemberCallable(removeCoHostContract, coHostRole.removeCoHost);

export const resolveShareLink = defineMemberCallable(
  resolveShareLinkContract,
  handleResolveShareLink,
);
export const getSharePage = defineHttpEndpoint(handleGetSharePage);

export const sendNotifications = onDocumentCreated(
  {
    document: 'notificationJobs/{jobId}',
    region: FUNCTIONS_REGION,
    secrets: MAIL_SECRETS,
    timeoutSeconds: 300,
    // Bounds the connections that one large cancellation opens to the SMTP server.
    maxInstances: 2,
    concurrency: 2,
  },
  ({ params }) => runNotificationJob(createServerContext(), params.jobId),
);
