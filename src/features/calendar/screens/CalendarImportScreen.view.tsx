import {
  AppBar,
  PanelSectionList,
  ScreenLayout,
  ScreenScrollView,
  type PanelSection,
} from '../../../components/common';
import type { CalendarOffer } from '../../../core/calendar/offers';
import type { TimeLocale } from '../../../core/types';
import {
  NoOffersMessage,
  type NoOffersMessageProps,
} from '../components/NoOffersMessage';
import { OfferRow } from '../components/OfferRow';

interface CalendarImportScreenViewProps extends NoOffersMessageProps {
  sections: PanelSection<CalendarOffer>[];
  timeLocale: TimeLocale;
  onSelect(offer: CalendarOffer): void;
  onBack(): void;
}

export function CalendarImportScreenView({
  sections,
  timeLocale,
  onSelect,
  onBack,
  ...messageProps
}: CalendarImportScreenViewProps) {
  return (
    <ScreenLayout
      appBar={<AppBar title="From your calendar" onBack={onBack} />}
    >
      {messageProps.status === 'ready' && sections.length > 0 ? (
        <PanelSectionList
          sections={sections}
          getItemKey={offer => offer.key}
          renderRow={offer => (
            <OfferRow
              offer={offer}
              timeLocale={timeLocale}
              onPress={() => onSelect(offer)}
            />
          )}
          footnote="The next 7 days, without all-day items."
        />
      ) : (
        <ScreenScrollView isCentered>
          <NoOffersMessage {...messageProps} />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}
