import { normalizeName, truncateCodePoints } from '../../utils/text';

const MAX_DESTINATION_LENGTH = 120;

/** Returns the label to store for text, or null if text is blank. */
export function normalizeDestinationLabel(text: string | null): string | null {
  return (
    truncateCodePoints(normalizeName(text ?? ''), MAX_DESTINATION_LENGTH) ||
    null
  );
}
