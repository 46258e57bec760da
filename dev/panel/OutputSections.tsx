import { getLocalDate } from '../../src/core/time/localTime';
import { formatClockTime } from '../../src/core/time/timeFormat';
import type { NotificationOptions } from '../../src/core/types';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeNotification, FakeNotifier } from '../fakes/FakeNotifier';

const MAX_LISTED_COUNT = 4;

function ResponseButtons({
  notifier,
  options,
}: {
  notifier: FakeNotifier;
  options: NotificationOptions;
}) {
  const { eventId, actionTarget } = options;
  return (
    <div>
      <button
        onClick={() => notifier.sendResponse({ action: 'open', eventId })}
      >
        Tap
      </button>
      {actionTarget && (
        <>
          <button
            onClick={() =>
              notifier.sendResponse({ action: 'done', eventId, actionTarget })
            }
          >
            Finish action
          </button>
          <button
            onClick={() =>
              notifier.sendResponse({ action: 'extend', eventId, actionTarget })
            }
          >
            Extend action
          </button>
        </>
      )}
    </div>
  );
}

/** Shows what the phone would display outside the app. */
export function OutputSections({
  services: { clock, device, notifier, widgetWriter },
}: {
  services: FakeServices;
}) {
  const now = clock.getCurrentTime();
  const pendingNotifications = notifier.getPendingNotifications();
  const deliveredNotification = notifier.deliveredNotifications.at(-1);
  const widgetEntry = widgetWriter.content.entries.find(
    entry => entry.arrivalAt > now,
  );

  function formatInstant(instant: number): string {
    const { timeZone } = clock;
    return formatClockTime(
      instant,
      { timeZone, uses24HourClock: true },
      getLocalDate(now, timeZone),
    );
  }

  function renderNotification({ id, fireAt, title, body }: FakeNotification) {
    return <p key={id}>{`${formatInstant(fireAt)} — ${title}. ${body}`}</p>;
  }

  return (
    <>
      <section>
        <h2>Widget</h2>
        {widgetEntry
          ? `${widgetEntry.title}, start ${formatInstant(widgetEntry.startAt)}`
          : 'No entries'}
      </section>
      {deliveredNotification && (
        <section>
          <h2>Last delivered notification</h2>
          {renderNotification(deliveredNotification)}
          {deliveredNotification.options && (
            <ResponseButtons
              notifier={notifier}
              options={deliveredNotification.options}
            />
          )}
        </section>
      )}
      <section>
        <h2>Pending notifications: {pendingNotifications.length}</h2>
        {pendingNotifications
          .slice(0, MAX_LISTED_COUNT)
          .map(renderNotification)}
      </section>
      {device.sharedMessages.length > 0 && (
        <section>
          <h2>Share sheet</h2>
          {device.sharedMessages.at(-1)}
        </section>
      )}
    </>
  );
}
