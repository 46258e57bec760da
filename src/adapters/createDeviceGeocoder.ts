import * as v from 'valibot';
import type { Geocoder } from '../services/Geocoder';
import { getNameKey, normalizeName } from '../utils/text';
import { buildBiasRegion } from './buildBiasRegion';
import NativeDoorbyLocation from './specs/NativeDoorbyLocation';

const matchSchema = v.object({
  addressParts: v.array(v.string()),
  lat: v.number(),
  lng: v.number(),
});

// Parts repeat when a place is its own locality or region ("Berlin, Berlin").
function formatAddress(addressParts: string[]): string {
  const parts = addressParts.map(normalizeName).filter(part => part !== '');
  const partKeys = parts.map(getNameKey);
  return parts
    .filter((part, index) => partKeys.indexOf(getNameKey(part)) === index)
    .join(', ');
}

export function createDeviceGeocoder(): Geocoder {
  return {
    async geocode(query, origin) {
      const biasJson = origin ? JSON.stringify(buildBiasRegion(origin)) : null;
      const matchJson = await NativeDoorbyLocation.geocode(query, biasJson);
      // A promise that iOS resolves with nil yields undefined, not null.
      if (!matchJson) {
        return null;
      }
      const { addressParts, lat, lng } = v.parse(
        matchSchema,
        JSON.parse(matchJson),
      );
      const label = formatAddress(addressParts) || normalizeName(query);
      return { label, lat, lng };
    },
  };
}
