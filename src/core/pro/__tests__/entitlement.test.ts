import { isProActive } from '../entitlement';

describe('isProActive', () => {
  it.each([
    ['2027-01-11', '2027-01-01', '2027-01-13T23:59:59Z', true],
    ['2027-01-11', '2027-01-01', '2027-01-14T00:00:00Z', false],
    ['2027-01-11', '2027-01-20', '2027-01-22T23:59:59Z', true],
    ['2027-01-11', '2027-01-20', '2027-01-23T00:00:00Z', false],
  ])(
    'with expiry %s and last check %s, at %s returns %s',
    (expiryDate, checkDate, nowText, expected) => {
      const entitlement = {
        isPro: true,
        expiresAt: Date.parse(expiryDate),
        lastCheckedAt: Date.parse(checkDate),
      };

      expect(isProActive(entitlement, Date.parse(nowText))).toBe(expected);
    },
  );

  it('keeps Pro indefinitely if expiresAt is null', () => {
    const entitlement = { isPro: true, expiresAt: null, lastCheckedAt: 0 };

    expect(isProActive(entitlement, Date.parse('2030-01-01'))).toBe(true);
  });

  it('gives no grace period after the store revoked Pro', () => {
    const now = Date.parse('2027-01-11');
    const entitlement = {
      isPro: false,
      expiresAt: Date.parse('2027-02-01'),
      lastCheckedAt: now,
    };

    expect(isProActive(entitlement, now)).toBe(false);
  });
});
