import { getTravelIcon, TitledSection } from '../../../components/common';
import {
  AppIcon,
  IconTile,
  ListRow,
  RowPanel,
  ToneBadge,
} from '../../../components/ui';
import { faLocationDot } from '../../../components/ui/icons';
import type { RecentDestination } from '../../../core/history/recentInput';
import { formatDurationMin } from '../../../core/time/durationFormat';
import type { GeocodedPlace } from '../../../core/types';

interface PlaceSuggestionListProps {
  places: GeocodedPlace[];
  onSelect(place: GeocodedPlace): void;
}

interface RecentDestinationListProps {
  destinations: RecentDestination[];
  onSelect(destination: RecentDestination): void;
}

export function PlaceSuggestionList({
  places,
  onSelect,
}: PlaceSuggestionListProps) {
  return (
    <RowPanel>
      {places.map(place => (
        <ListRow
          key={place.label}
          title={place.label}
          leading={
            <AppIcon icon={faLocationDot} size={16} color="textSecondary" />
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </RowPanel>
  );
}

export function RecentDestinationList({
  destinations,
  onSelect,
}: RecentDestinationListProps) {
  return (
    <TitledSection title="Recent">
      <RowPanel>
        {destinations.map(destination => (
          <ListRow
            key={destination.destinationLabel}
            title={destination.destinationLabel}
            leading={
              <IconTile
                icon={getTravelIcon(destination.travelMode)}
                tone="neutral"
              />
            }
            trailing={
              <ToneBadge
                text={formatDurationMin(destination.commuteMin)}
                tone="accent"
                isLarge
              />
            }
            onPress={() => onSelect(destination)}
          />
        ))}
      </RowPanel>
    </TitledSection>
  );
}
