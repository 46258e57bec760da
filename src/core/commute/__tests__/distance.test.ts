import { formatDistance, getDistanceKm } from '../distance';

describe('getDistanceKm', () => {
  it.each([
    [{ lat: 40.758, lng: -73.9855 }, { lat: 40.7484, lng: -73.9857 }, 1.068],
    [{ lat: 51.5308, lng: -0.1238 }, { lat: 51.5054, lng: -0.0235 }, 7.493],
    [{ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343.556],
  ])('measures %j to %j as %d km', (from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 3);
  });

  it('returns 0 for equal coordinates', () => {
    expect(getDistanceKm({ lat: 51.5, lng: 0 }, { lat: 51.5, lng: 0 })).toBe(0);
  });

  it('measures across the antimeridian', () => {
    expect(
      getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
    ).toBeCloseTo(111.195, 3);
  });

  it('returns half the circumference for antipodal points', () => {
    expect(
      getDistanceKm({ lat: 8, lng: 0 }, { lat: -8, lng: 180 }),
    ).toBeCloseTo(20015.087, 2);
  });
});

describe('formatDistance', () => {
  it.each(['US', 'GB'])('uses miles in region %s', regionCode => {
    expect(formatDistance(7.493, regionCode)).toBe('4.7 mi');
  });

  it.each(['IE', 'CA', ''])('uses kilometres in region "%s"', regionCode => {
    expect(formatDistance(7.493, regionCode)).toBe('7.5 km');
  });

  it.each([
    [9.94, '9.9 km'],
    [9.96, '10 km'],
    [343.556, '344 km'],
  ])('shows a decimal only below 10: %d is %s', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm, 'FR')).toBe(expectedText);
  });
});
