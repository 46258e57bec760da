import type { GeocodedPlace } from '../../src/core/types';
import type { Geocoder } from '../../src/services/Geocoder';
import { CallGate } from './CallGate';

/** Replaces the device geocoder: every query has the same result. */
export class FakeGeocoder implements Geocoder {
  result: GeocodedPlace | null = null;
  queries: string[] = [];
  gate = new CallGate();

  async geocode(query: string) {
    this.queries.push(query);
    const { result } = this;
    await this.gate.admitCall();
    return result;
  }
}
