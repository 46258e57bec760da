import * as v from 'valibot';
import type { SubscriptionPrice } from '../services/Billing';

const priceSchema = v.object({ displayPrice: v.string(), period: v.string() });

const PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const PERIOD_UNITS_BY_DESIGNATOR: Record<
  string,
  SubscriptionPrice['periodUnit']
> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function parseSubscriptionPrice(priceJson: string): SubscriptionPrice {
  const { displayPrice, period } = v.parse(priceSchema, JSON.parse(priceJson));
  const match = PERIOD_PATTERN.exec(period);
  if (!match) {
    throw new RangeError(
      `period must be an ISO 8601 duration with one unit, got "${period}"`,
    );
  }
  const [, count, designator] = match;
  return {
    displayPrice,
    periodUnit: PERIOD_UNITS_BY_DESIGNATOR[designator],
    periodCount: Number(count),
  };
}
