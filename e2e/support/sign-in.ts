import { getCodeDigits } from '@quadhop/domain/auth/sign-in-code';
import type { Page } from '@playwright/test';

import { createUniqueId } from './backend';
import { waitForMail } from './dev-server';

export function createUniqueAddress(): string {
  return `${createUniqueId('newcomer')}@stanford.edu`;
}

export async function submitAddress(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'University e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export async function readMailedCode(email: string): Promise<string> {
  return getCodeDigits((await waitForMail(email, /Quadhop code/)).subject);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
