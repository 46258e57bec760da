function createRandomSegment(): string {
  return Math.random().toString(36).slice(2, 10);
}

/** Returns an alphanumeric id that is unique on this device; it is not a secret. */
export function createId(): string {
  return createRandomSegment() + createRandomSegment();
}
