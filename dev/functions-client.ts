import * as z from 'zod';

import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from './addresses';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

const callableResponseSchema = z.object({
  result: z.unknown().optional(),
  error: z
    .object({
      status: z.string(),
      message: z.string(),
      details: z.object({ code: z.string() }).optional(),
    })
    .optional(),
});
export type CallableResponse = z.infer<typeof callableResponseSchema>;

async function postJson(url: string, body: unknown, idToken?: string): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Exchanges a custom token for an ID token at the Auth emulator. */
export async function fetchIdToken(customToken: string): Promise<string> {
  const body = await postJson(SIGN_IN_URL, { token: customToken, returnSecureToken: true });
  return z.object({ idToken: z.string() }).parse(body).idToken;
}

/** Calls a function in the emulator over HTTP, signed out unless `idToken` is given. */
export async function postCallable(
  name: string,
  data: unknown,
  idToken?: string,
): Promise<CallableResponse> {
  const body = await postJson(`${getFunctionsUrl()}/${name}`, { data }, idToken);
  return callableResponseSchema.parse(body);
}
