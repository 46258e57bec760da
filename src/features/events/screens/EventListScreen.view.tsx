import { useMemo, type ReactElement } from 'react';
import {
  groupByDay,
  PanelSectionList,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppButton, Column, Row } from '../../../components/ui';
import { faPlus } from '../../../components/ui/icons';
import {
  findActiveEvent,
  MAX_PAST_EVENT_COUNT,
  type EventCollection,
} from '../../../core/events/eventCollection';
import type { PrepEvent } from '../../../core/types';
import type { LocalClock } from '../../../hooks';
import { EventRow } from '../components/home/EventRow';
import {
  HomeAppBar,
  type HomeAppBarProps,
} from '../components/home/HomeAppBar';
import { NextStartBanner } from '../components/home/NextStartBanner';
import { NoEventsIntro } from '../components/home/NoEventsIntro';
import { NothingPlannedPanel } from '../components/home/NothingPlannedPanel';
import { styles } from './EventListScreen.styles';

interface EventListScreenViewProps extends EventCollection, HomeAppBarProps {
  clock: LocalClock;
  notices: ReactElement;
  onOpenEvent(eventId: string): void;
  onStartRun(event: PrepEvent): void;
  onCreateEvent(): void;
}

export function EventListScreenView(props: EventListScreenViewProps) {
  const {
    openEvents,
    pastEvents,
    clock,
    notices,
    onOpenEvent,
    onCreateEvent,
    onOpenScreen,
  } = props;
  const { today, timeZone } = clock;
  const appBar = (
    <HomeAppBar
      isCalendarSynced={props.isCalendarSynced}
      onOpenScreen={onOpenScreen}
    />
  );
  const nextEvent = findActiveEvent(props) ?? openEvents.at(0);
  const sections = useMemo(
    () =>
      [
        ...groupByDay(openEvents, event => event.arrivalAt, today, timeZone),
        { key: 'Past', data: pastEvents },
      ].filter(section => section.data.length > 0),
    [openEvents, pastEvents, today, timeZone],
  );

  if (sections.length === 0) {
    return (
      <ScreenLayout appBar={appBar}>
        <ScreenScrollView isCentered>
          {notices}
          <NoEventsIntro
            uses24HourClock={clock.uses24HourClock}
            onCreateEvent={onCreateEvent}
            onOpenTemplates={() => onOpenScreen('Templates')}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      appBar={appBar}
      footer={
        <Row gap="s" canWrap>
          <AppButton
            label="Templates"
            variant="secondary"
            onPress={() => onOpenScreen('Templates')}
            style={styles.secondaryAction}
          />
          <AppButton
            label="New event"
            icon={faPlus}
            onPress={onCreateEvent}
            style={styles.primaryAction}
          />
        </Row>
      }
    >
      <PanelSectionList
        sections={sections}
        getItemKey={event => event.id}
        renderRow={event => (
          <EventRow event={event} clock={clock} onPress={onOpenEvent} />
        )}
        header={
          <Column gap="m" style={styles.header}>
            {notices}
            {nextEvent ? (
              <NextStartBanner
                event={nextEvent}
                clock={clock}
                onOpen={() => onOpenEvent(nextEvent.id)}
                onStart={() => props.onStartRun(nextEvent)}
              />
            ) : (
              <NothingPlannedPanel />
            )}
          </Column>
        }
        footnote={
          pastEvents.length > 0
            ? `Doorby keeps your latest ${MAX_PAST_EVENT_COUNT} past events.`
            : undefined
        }
      />
    </ScreenLayout>
  );
}
