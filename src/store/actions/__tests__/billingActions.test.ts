import {
  buildDraft,
  buildPlannedEvents,
} from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import { getEvent } from '../../../../dev/testing/storeQueries';

describe('the event cap', () => {
  it.each([
    [2, false, 'saved'],
    [3, false, 'capExceeded'],
    [3, true, 'saved'],
  ])(
    'with %i planned events and isPro=%s gives "%s"',
    async (eventCount, isPro, expectedResult) => {
      const { store } = await launchStore({
        events: buildPlannedEvents(eventCount),
        isPro,
      });

      expect(await store.actions.saveEvent(buildDraft())).toBe(expectedResult);
    },
  );

  it('is checked before the commute is asked for', async () => {
    const { store } = await launchStore({ events: buildPlannedEvents(3) });

    expect(
      await store.actions.saveEvent(buildDraft({ commuteMin: null })),
    ).toBe('capExceeded');
  });

  it('accepts only one of two concurrent saves for the last slot', async () => {
    const { store } = await launchStore({ events: buildPlannedEvents(2) });
    const drafts = [buildDraft(), buildDraft({ id: 'office' })];

    const results = await Promise.all(drafts.map(store.actions.saveEvent));

    expect(results).toEqual(['saved', 'capExceeded']);
  });
});

describe('after Pro lapses with 5 events', () => {
  async function launchAfterLapse() {
    const app = await launchStore({
      events: [WORK_SERIES, ...buildPlannedEvents(4)],
      isPro: true,
    });
    app.services.billing.setPro(false);
    await flushPromises();
    return app;
  }

  it('an edit is saved', async () => {
    const { store } = await launchAfterLapse();

    expect(await store.actions.saveEvent(buildDraft())).toBe('saved');
  });

  it.each([
    [3, 'capExceeded'],
    [2, 'saved'],
  ])(
    'a new event with %i remaining gives "%s"',
    async (eventCount, expectedResult) => {
      const { store } = await launchAfterLapse();
      for (const { id } of store.getState().openEvents.slice(eventCount)) {
        store.actions.deleteEvent(id);
      }

      expect(await store.actions.saveEvent(buildDraft({ id: 'office' }))).toBe(
        expectedResult,
      );
    },
  );

  it('a series continues', async () => {
    const { store, services } = await launchAfterLapse();

    services.clock.setCurrentTime(parseTime('09:00'));

    expect(getEvent(store, 'work-1').status).toBe('planned');
  });
});

describe('cached Pro while the app store is unreachable', () => {
  async function relaunchOffline(expiresAt, now) {
    const app = await launchStore({
      configureServices({ billing }) {
        billing.entitlement = { isPro: true, expiresAt };
      },
    });
    app.services.billing.gate.setMode('fail');
    app.services.clock.setCurrentTime(now);
    return relaunchStore(app);
  }

  it.each([
    ['11:59', true],
    ['12:00', false],
  ])(
    'gives, at %s three days after a noon expiry, isPro=%s',
    async (timeText, expectedIsPro) => {
      const { store } = await relaunchOffline(
        parseTime('12:00'),
        parseTime(timeText, '2027-01-14'),
      );

      expect(store.getState().isPro).toBe(expectedIsPro);
    },
  );

  it('does not lapse if it has no expiresAt', async () => {
    const { store } = await relaunchOffline(
      null,
      parseTime('12:00', '2028-01-11'),
    );

    expect(store.getState().isPro).toBe(true);
  });
});

describe('the entitlement check', () => {
  it('ends Pro on foreground if the subscription has ended', async () => {
    const { store, services } = await launchStore({ isPro: true });
    services.billing.entitlement = { isPro: false, expiresAt: null };

    services.device.reopenApp();
    await flushPromises();

    expect(store.getState().isPro).toBe(false);
  });

  it('does not replace a purchase that completed while it was pending', async () => {
    const { store, services } = await launchStore();
    let resolveCheck;
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(
      new Promise(resolve => {
        resolveCheck = resolve;
      }),
    );
    const check = store.actions.refreshEntitlement();
    await store.actions.purchasePro();

    resolveCheck({ isPro: false, expiresAt: null });
    await check;

    expect(store.getState().isPro).toBe(true);
  });
});

describe('a purchase', () => {
  it.each([
    ['purchased', true],
    ['pending', false],
    ['cancelled', false],
  ])('with the status "%s" gives isPro=%s', async (status, expectedIsPro) => {
    const { store, services } = await launchStore();
    services.billing.purchaseStatus = status;

    await store.actions.purchasePro();

    expect(store.getState().isPro).toBe(expectedIsPro);
  });

  it('grants Pro when it is approved after being pending', async () => {
    const { store, services } = await launchStore();
    services.billing.purchaseStatus = 'pending';
    await store.actions.purchasePro();

    services.billing.setPro(true);
    await flushPromises();

    expect(store.getState().isPro).toBe(true);
  });

  it('from another phone is restored', async () => {
    const { store, services } = await launchStore();
    services.billing.entitlement = { isPro: true, expiresAt: null };

    await store.actions.restorePro();

    expect(store.getState().isPro).toBe(true);
  });
});
