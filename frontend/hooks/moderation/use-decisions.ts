import type { Club } from '@quadhop/domain/clubs/club';
import { moderateContentContract, reviewClubContract } from '@quadhop/domain/moderation/contracts';
import type { ClubDecision, ContentDecision } from '@quadhop/domain/moderation/moderation-action';
import type { ContentTarget } from '@quadhop/domain/moderation/report';

import { useConfirmedAction, type ConfirmedRequest } from '../use-confirmed-action';
import { useServices } from '../use-services';

type DecisionText = Omit<ConfirmedRequest, 'perform'>;

export interface Decisions {
  moderateContent(target: ContentTarget, decision: ContentDecision): Promise<boolean>;
  reviewClub(club: Club, decision: ClubDecision): Promise<boolean>;
  isPending: boolean;
}

function getContentText({ targetType }: ContentTarget, decision: ContentDecision): DecisionText {
  if (decision === 'dismiss') return { successMessage: 'Reports dismissed' };
  if (decision === 'restore') return { successMessage: `The ${targetType} is visible again` };
  const message =
    targetType === 'post'
      ? 'It disappears for everyone but its author. You can restore it later.'
      : 'It disappears for everyone but its host, and its passes stop working until you restore it.';
  return {
    confirmation: {
      title: `Hide this ${targetType}?`,
      message,
      confirmLabel: 'Hide for everyone',
      isDestructive: true,
    },
    successMessage: `The ${targetType} is hidden`,
  };
}

function getClubText({ name }: Club, decision: ClubDecision): DecisionText {
  if (decision === 'verify') return { successMessage: `${name} is verified` };
  if (decision === 'decline') return { successMessage: 'Request declined' };
  return {
    confirmation: {
      title: 'Withdraw verification?',
      message: `${name} loses its badge, and its posts will name their authors. It can apply again.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    successMessage: 'Verification withdrawn',
  };
}

/** A moderator's decisions. */
export function useDecisions(): Decisions {
  const { functions } = useServices();
  const action = useConfirmedAction();
  return {
    isPending: action.isPending,
    moderateContent: ({ targetType, targetId }, decision) =>
      action.run({
        ...getContentText({ targetType, targetId }, decision),
        perform: () => functions.call(moderateContentContract, { targetType, targetId, decision }),
      }),
    reviewClub: (club, decision) =>
      action.run({
        ...getClubText(club, decision),
        perform: () =>
          functions.call(reviewClubContract, {
            clubId: club.id,
            decision,
            expectedName: club.name,
          }),
      }),
  };
}
