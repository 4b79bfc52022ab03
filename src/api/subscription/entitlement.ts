import * as v from 'valibot';

import type { Entitlement } from '../services';
import { parseJson } from '../storage/records';

const MS_PER_MINUTE = 60_000;
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * MS_PER_MINUTE;
/** Allows a small clock correction, but not a clock set back to extend the cache. */
const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

export const ENTITLEMENT_KEY = 'entitlement';

const EntitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(v.string()),
  checkedAt: v.string(),
});

export function parseEntitlement(text: string | null): Entitlement | null {
  const record = parseJson(text);
  return v.is(EntitlementSchema, record) ? record : null;
}

export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  const { checkedAt, expiresAt } = entitlement;
  const ageMs = now.getTime() - Date.parse(checkedAt);
  const isFresh = ageMs <= MAX_CACHE_AGE_MS && ageMs >= -MAX_CLOCK_SKEW_MS;
  return isFresh && (expiresAt === null || now.getTime() <= Date.parse(expiresAt));
}
