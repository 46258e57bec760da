import { screen } from '@testing-library/react-native';
import { buildPlannedEvents } from '../../../../dev/fixtures/builders';
import { relaunchApp, renderApp } from '../../../../dev/testing/renderApp';
import { getButton, getHeading } from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  enterMinutes,
  pressButton,
  pressControl,
  runAndRender,
  typeText,
} from '../../../../dev/testing/userActions';

const SUBSCRIBED_TEXT = "You're subscribed. Thank you!";

async function openPaywall(configureServices) {
  const app = await renderApp({ configureServices });
  await pressButton('Settings');
  await pressButton('Go Pro');
  return { app, billing: app.services.billing };
}

async function startHangingTransaction(buttonName) {
  const { billing } = await openPaywall();
  billing.gate.setMode('hang');
  await pressButton(buttonName);
  return billing;
}

describe('offer', () => {
  it('lists the three Pro benefits', async () => {
    await openPaywall();

    expect(screen.root).toHaveTextContent(
      /Unlimited events.*Calendar sync.*Premium routines/,
    );
  });

  it.each([
    [1, 'month', 'Monthly'],
    [3, 'month', 'Every 3 months'],
    [1, 'year', 'Yearly'],
  ])(
    'shows the store price for %i %s as "%s"',
    async (periodCount, periodUnit, expectedText) => {
      await openPaywall(({ billing }) => {
        billing.price = { displayPrice: '¥480', periodUnit, periodCount };
      });

      expect(screen.getByText('¥480')).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('disables Subscribe while the price loads', async () => {
    await openPaywall(({ billing }) => billing.gate.setMode('hang'));

    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('reports the price as unavailable after 15 s', async () => {
    await openPaywall(({ billing }) => billing.gate.setMode('hang'));

    await advanceTime(15_000);

    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
  });

  it('reloads an unavailable price on "Try again"', async () => {
    const { billing } = await openPaywall(services =>
      services.billing.gate.setMode('fail'),
    );
    billing.gate.setMode('succeed');

    await pressButton('Try again');

    expect(screen.getByText('€2.99')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Terms'],
    ['Privacy', 'Privacy and credits'],
  ])('opens %s inside the app', async (linkName, name) => {
    await openPaywall();

    await pressControl('link', linkName);

    expect(getHeading(name)).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  it('grants Pro that survives a relaunch with an unreachable store', async () => {
    const { app, billing } = await openPaywall();
    await pressButton('Subscribe');

    billing.gate.setMode('fail');
    await relaunchApp(app);
    await pressButton('Settings');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['pending', /^Your purchase is pending/],
  ])('reports a %s purchase', async (purchaseStatus, expectedText) => {
    const { billing } = await openPaywall();
    billing.purchaseStatus = purchaseStatus;

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('grants Pro when a pending purchase is approved', async () => {
    const { billing } = await openPaywall();
    billing.purchaseStatus = 'pending';
    await pressButton('Subscribe');

    await runAndRender(() => billing.setPro(true));

    expect(screen.getByText(SUBSCRIBED_TEXT)).toBeOnTheScreen();
  });

  it('succeeds on a retry after a failure', async () => {
    const { billing } = await openPaywall();
    billing.gate.setMode('fail');
    await pressButton('Subscribe');
    billing.gate.setMode('succeed');

    await pressButton('Subscribe');

    expect(screen.getByText(SUBSCRIBED_TEXT)).toBeOnTheScreen();
  });

  it('grants Pro when the purchase completes after the timeout and Close', async () => {
    const billing = await startHangingTransaction('Subscribe');
    await advanceTime(15_000);
    await pressButton('Close');

    await runAndRender(() => billing.gate.setMode('succeed'));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('reports a cancellation that follows the timeout', async () => {
    const billing = await startHangingTransaction('Subscribe');
    await advanceTime(15_000);

    billing.purchaseStatus = 'cancelled';
    await runAndRender(() => billing.gate.setMode('succeed'));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Purchase cancelled/);
  });
});

describe('Restore', () => {
  it("grants the store account's subscription", async () => {
    const { billing } = await openPaywall();
    billing.entitlement = { isPro: true, expiresAt: null };

    await pressButton('Restore');

    expect(screen.getByText(SUBSCRIBED_TEXT)).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/);
  });
});

describe.each(['Subscribe', 'Restore'])(
  '%s with an unreachable store',
  name => {
    it('is still busy after 14999 ms', async () => {
      await startHangingTransaction(name);

      await advanceTime(14_999);

      expect(getButton(name)).toBeBusy();
    });

    it('offers a retry at 15 s', async () => {
      await startHangingTransaction(name);

      await advanceTime(15_000);

      expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
      expect(getButton(name)).toBeEnabled();
    });

    it('offers a retry after a failure', async () => {
      const { billing } = await openPaywall();
      billing.gate.setMode('fail');

      await pressButton(name);

      expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
      expect(getButton(name)).toBeEnabled();
    });
  },
);

describe('draft blocked by the event cap', () => {
  async function saveFourthEvent() {
    const app = await renderApp({ events: buildPlannedEvents(3) });
    await pressButton('New event');
    await typeText('Title', 'Brunch');
    await pressButton('Add Shower');
    await enterMinutes(/^Buffer, /, '25');
    await pressButton('Save');
    return app;
  }

  it('opens Paywall before the commute prompt', async () => {
    await saveFourthEvent();

    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText('How long to get there?')).not.toBeOnTheScreen();
  });

  it('is intact after Close', async () => {
    await saveFourthEvent();

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brunch');
    expect(screen.getByLabelText('Task 1 name')).toHaveDisplayValue('Shower');
    expect(getButton('Buffer, 25 min')).toBeEnabled();
  });

  it('saves after a purchase', async () => {
    const { store } = await saveFourthEvent();
    await pressButton('Subscribe');
    await pressButton('Continue');

    await pressButton('Save');
    await pressButton('20 min');

    expect(store.getState().openEvents).toHaveLength(4);
  });
});
