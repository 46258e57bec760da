import { buildBiasRegion } from '../buildBiasRegion';

it('extends 100 km around an origin on the equator', () => {
  expect(buildBiasRegion({ lat: 0, lng: 0 })).toEqual({
    lat: 0,
    lng: 0,
    radiusMeters: 100000,
    south: -0.9,
    west: -0.9,
    north: 0.9,
    east: 0.9,
  });
});

it('spans twice the longitude at latitude 60', () => {
  expect(buildBiasRegion({ lat: 60, lng: 10 }).east).toBeCloseTo(11.8);
});

it.each([
  [
    { lat: 90, lng: 10 },
    { north: 90, west: -180, east: 180 },
  ],
  [
    { lat: -89.9, lng: 10 },
    { south: -90, west: -180, east: 180 },
  ],
  [{ lat: -16.8, lng: 179.9 }, { east: 180 }],
  [{ lat: -16.8, lng: -179.9 }, { west: -180 }],
])('clamps the box around %j to %j', (origin, expectedBounds) => {
  expect(buildBiasRegion(origin)).toMatchObject(expectedBounds);
});
