import { getCodeDigits } from '@quadhop/domain/auth/sign-in-code';
import { addMilliseconds } from '@quadhop/domain/time/durations';
import { onTestFinished, vi } from 'vitest';

import { requestCode } from '../auth/request-code';
import type { PublicContext } from '../platform/callable';
import { createTestContext } from './emulator-project';
import { startSmtpServer, type SmtpInbox } from './smtp-server';

export const TEST_EMAIL = 'maya@stanford.edu';

export interface SignInFixture {
  context: PublicContext;
  inbox: SmtpInbox;
  /** Returns the context `elapsedMs` after `context.now`. */
  getLaterContext(elapsedMs: number): PublicContext;
  /** Requests a code for `TEST_EMAIL` and returns it as the mail states it. */
  receiveCode(elapsedMs?: number): Promise<string>;
}

/** Creates an empty project and an SMTP server for the current test. */
export async function createSignInFixture(): Promise<SignInFixture> {
  const inbox = await startSmtpServer();
  onTestFinished(inbox.close);
  vi.stubEnv('SMTP_URL', inbox.url);
  vi.stubEnv('MAIL_FROM', 'no-reply@quadhop.example');
  vi.stubEnv('UNIVERSITY_DOMAINS', 'stanford.edu, slac.stanford.edu');

  const context = { ...createTestContext(), ipAddress: '192.0.2.1' };
  function getLaterContext(elapsedMs: number): PublicContext {
    return { ...context, now: addMilliseconds(context.now, elapsedMs) };
  }
  return {
    context,
    inbox,
    getLaterContext,
    async receiveCode(elapsedMs = 0) {
      await requestCode({ email: TEST_EMAIL }, getLaterContext(elapsedMs));
      return getCodeDigits(inbox.messages[0]?.text ?? '');
    },
  };
}

/** Resolves to the error code of each call, or `accepted`. */
export async function getOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results.map((result) => (result.status === 'rejected' ? result.reason.code : 'accepted'));
}
