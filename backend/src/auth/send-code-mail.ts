import { CODE_LIFETIME_MINUTES } from '@quadhop/domain/auth/sign-in-code';
import { AppError } from '@quadhop/domain/errors/app-error';
import * as logger from 'firebase-functions/logger';

import { sendMail } from '../mail/mailer';

/** Sends `code` to `email`, or throws `codeNotSent`. */
export async function sendCodeMail(email: string, code: string): Promise<void> {
  try {
    await sendMail({
      to: email,
      subject: `${code} is your Quadhop code`,
      text: [
        `Your Quadhop sign-in code is ${code}.`,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
        'If you didn’t ask for it, you can ignore this e-mail.',
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    const reason = error instanceof Error && 'code' in error ? error.code : String(error);
    logger.error('the sign-in code was not sent', { reason });
    throw new AppError('codeNotSent', 'the SMTP server did not accept the message');
  }
}
