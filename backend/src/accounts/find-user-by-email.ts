import { userSchema, type User } from '@quadhop/domain/accounts/user';

import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';

export async function findUserByEmail({ db }: ServerContext, email: string): Promise<User | null> {
  const query = db.collection('users').where('email', '==', email.trim().toLowerCase());
  return parseDocuments(userSchema, await query.limit(1).get())[0] ?? null;
}
