import { DAY_MS } from '../time/units';
import type { Entitlement } from '../types';

const OFFLINE_GRACE_PERIOD_MS = 3 * DAY_MS;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  expiresAt: null,
  lastCheckedAt: 0,
};

export function isProActive(
  { isPro, expiresAt, lastCheckedAt }: Entitlement,
  now: number,
): boolean {
  if (expiresAt === null) {
    return isPro;
  }
  return (
    isPro && now < Math.max(expiresAt, lastCheckedAt) + OFFLINE_GRACE_PERIOD_MS
  );
}
