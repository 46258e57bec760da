import { ListRow, ToneBadge } from '../../../components/ui';
import { faCheck, faPlus } from '../../../components/ui/icons';
import {
  getImportTitle,
  type CalendarOffer,
} from '../../../core/calendar/offers';
import { normalizeDestinationLabel } from '../../../core/input/destinationLabel';
import { formatClockTime } from '../../../core/time/timeFormat';
import type { TimeLocale } from '../../../core/types';

interface OfferRowProps {
  offer: CalendarOffer;
  timeLocale: TimeLocale;
  onPress(): void;
}

export function OfferRow({
  offer: { item, importedEventId },
  timeLocale,
  onPress,
}: OfferRowProps) {
  const timeText = formatClockTime(item.startAt, timeLocale);
  const destination = normalizeDestinationLabel(item.location);
  return (
    <ListRow
      title={getImportTitle(item)}
      subtitle={destination ? `${timeText} · ${destination}` : timeText}
      trailing={
        importedEventId ? (
          <ToneBadge text="Imported" icon={faCheck} tone="green" isLarge />
        ) : (
          <ToneBadge text="Import" icon={faPlus} tone="accent" isLarge />
        )
      }
      onPress={onPress}
    />
  );
}
