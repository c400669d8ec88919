import {
  completeOnboardingContract,
  requestCodeContract,
  verifyCodeContract,
} from '@quadhop/domain/auth/contracts';

import { MAIL_SECRETS } from '../mail/mailer';
import { defineMemberCallable, definePublicCallable } from '../platform/callable';
import { completeOnboarding as handleCompleteOnboarding } from './complete-onboarding';
import { requestCode as handleRequestCode } from './request-code';
import { verifyCode as handleVerifyCode } from './verify-code';

export const requestCode = definePublicCallable(requestCodeContract, handleRequestCode, {
  secrets: MAIL_SECRETS,
});
export const verifyCode = definePublicCallable(verifyCodeContract, handleVerifyCode);
export const completeOnboarding = defineMemberCallable(
  completeOnboardingContract,
  handleCompleteOnboarding,
);
