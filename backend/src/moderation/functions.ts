import {
  moderateContentContract,
  reportContentContract,
  reviewClubContract,
} from '@quadhop/domain/moderation/contracts';

import { defineMemberCallable, defineModeratorCallable } from '../platform/callable';
import { moderateContent as handleModerateContent } from './moderate-content';
import { reportContent as handleReportContent } from './report-content';
import { reviewClub as handleReviewClub } from './review-club';

export const reportContent = defineMemberCallable(reportContentContract, handleReportContent);
export const moderateContent = defineModeratorCallable(
  moderateContentContract,
  handleModerateContent,
);
export const reviewClub = defineModeratorCallable(reviewClubContract, handleReviewClub);
