import * as z from 'zod';

import { OPERATOR_IDS, type OperatorId } from './operators';

// Feed ids collide between operators, so stop, route and vehicle ids carry a prefix on the wire.

export const qualifiedIdSchema = z
  .string()
  .max(200)
  .regex(new RegExp(`^(${OPERATOR_IDS.join('|')}):.`));

/** ("caltrain", "palo_alto") → "caltrain:palo_alto" */
export function getQualifiedId(operatorId: OperatorId, feedId: string): string {
  return `${operatorId}:${feedId}`;
}

/** Returns the unprefixed ids of those `qualifiedIds` that belong to `operatorId`. */
export function getFeedIds(qualifiedIds: string[], operatorId: OperatorId): string[] {
  const prefix = getQualifiedId(operatorId, '');
  return [...new Set(qualifiedIds)]
    .filter((id) => id.startsWith(prefix))
    .map((id) => id.slice(prefix.length));
}
