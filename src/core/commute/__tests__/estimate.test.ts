import { estimateCommuteMinutes } from '../estimate';

describe('estimateCommuteMinutes', () => {
  it.each([
    [1.068, 'walk', 17],
    [1.068, 'cycle', 6],
    [1.068, 'drive', 3],
    [1.068, 'transit', 9],
    [7.493, 'walk', 117],
    [7.493, 'cycle', 39],
    [7.493, 'drive', 15],
    [7.493, 'transit', 29],
    [343.556, 'walk', 5360],
    [343.556, 'cycle', 1787],
    [343.556, 'drive', 670],
    [343.556, 'transit', 1077],
  ])('estimates %d km by %s as %d minutes', (distanceKm, mode, expectedMin) => {
    expect(estimateCommuteMinutes(distanceKm, mode)).toBe(expectedMin);
  });

  it('adds no floating-point minute to a whole result', () => {
    expect(estimateCommuteMinutes(92.5, 'cycle')).toBe(481);
  });

  it('rounds a fraction of a minute up', () => {
    expect(estimateCommuteMinutes(0.01, 'drive')).toBe(1);
  });

  it('returns 0 for a distance of 0', () => {
    expect(estimateCommuteMinutes(0, 'walk')).toBe(0);
  });
});
