// What happens outside the app's screens. See runSimulations for the shape of a step.
import fc from 'fast-check';
import { FREE_EVENT_CAP } from '../../../src/core/pro/eventCap';
import { MINUTE_MS } from '../../../src/core/time/units';

// At least a minute, so that each jump reconciles. The largest are 10 and 20 days.
const jumpMinArbitrary = fc.constantFrom(
  1,
  1.5,
  5,
  15,
  30,
  60,
  240,
  1440,
  14400,
  28800,
  -1,
  -90,
);
const failureModeArbitrary = fc.constantFrom('fail', 'hang');

function jumpClock({ now, services }, { jumpMin }) {
  services.clock.setCurrentTime(now + jumpMin * MINUTE_MS);
}

/** Defines a step in which the user leaves the app, applyChange runs, and they return. */
function defineBackgroundStep(weight, parameters, applyChange) {
  return {
    weight,
    parameters,
    async run(simulation, values) {
      simulation.services.device.setForeground(false);
      await simulation.runUntilIdle();
      applyChange(simulation, values);
      simulation.services.device.setForeground(true);
    },
  };
}

export const DEVICE_STEPS = {
  jumpClock: {
    weight: 10,
    parameters: { jumpMin: jumpMinArbitrary },
    run: jumpClock,
  },
  jumpClockInBackground: defineBackgroundStep(
    4,
    { jumpMin: jumpMinArbitrary },
    jumpClock,
  ),
  jumpClockAndBack: defineBackgroundStep(
    2,
    { jumpMin: jumpMinArbitrary },
    (simulation, { jumpMin }) => {
      jumpClock(simulation, { jumpMin });
      jumpClock(simulation, { jumpMin: -jumpMin });
    },
  ),
  setTimeZone: defineBackgroundStep(
    2,
    {
      timeZoneId: fc.constantFrom(
        'Europe/London',
        'America/New_York',
        'Asia/Kathmandu',
        'Pacific/Auckland',
      ),
    },
    ({ services }, { timeZoneId }) => services.clock.setTimeZone(timeZoneId),
  ),
  setSystemSettings: defineBackgroundStep(
    2,
    {
      is24HourClock: fc.boolean(),
      hasExactAlarms: fc.boolean(),
      permissionStatus: fc.constantFrom('granted', 'granted', 'denied'),
    },
    ({ services }, { is24HourClock, hasExactAlarms, permissionStatus }) => {
      services.device.is24HourClock = is24HourClock;
      services.notifier.hasExactAlarms = hasExactAlarms;
      services.notifier.permissionStatus = permissionStatus;
    },
  ),
  setPro: {
    weight: 8,
    parameters: { isPro: fc.boolean() },
    run(simulation, { isPro }) {
      if (isPro) {
        simulation.maxOpenEventCount = Infinity;
      } else if (simulation.state.openEvents.length > FREE_EVENT_CAP) {
        simulation.coverage.add('Pro lapse above the cap');
      }
      simulation.services.billing.setPro(isPro);
    },
  },
  pressNotificationAction: {
    weight: 4,
    parameters: {
      action: fc.constantFrom('done', 'extend'),
      usesCountdown: fc.boolean(),
    },
    run(simulation, { action, usesCountdown }) {
      const { notifier } = simulation.services;
      const options = usesCountdown
        ? notifier.countdown
        : notifier.deliveredNotifications.findLast(
            notification => notification.options.actionTarget,
          )?.options;
      if (options) {
        const { eventId, actionTarget } = options;
        simulation.coverage.add('notification action');
        simulation.trackPromise(
          notifier.sendResponse({ action, eventId, actionTarget }),
        );
      }
    },
  },
  relaunchProcess: {
    weight: 4,
    parameters: {
      jumpMin: jumpMinArbitrary,
      isInForeground: fc.boolean(),
      readMode: fc.constantFrom('succeed', 'succeed', 'succeed', 'fail'),
    },
    async run(simulation, { jumpMin, isInForeground, readMode }) {
      const { device, storage } = simulation.services;
      await simulation.killProcess();
      jumpClock(simulation, { jumpMin });
      device.setForeground(isInForeground);
      storage.readGate.setMode(readMode);
      await simulation.launchProcess();
      storage.readGate.setMode('succeed');
      simulation.coverage.add(`load ${simulation.state.loadStatus}`);
    },
  },
  scheduleKill: {
    weight: 8,
    parameters: { writeCount: fc.constantFrom(1, 1, 2, 3) },
    run(simulation, { writeCount }) {
      simulation.writeCountUntilKill = writeCount;
    },
  },
  failStorage: {
    weight: 3,
    parameters: { mode: failureModeArbitrary },
    run: ({ services }, { mode }) => services.storage.writeGate.setMode(mode),
  },
  failService: {
    weight: 2,
    parameters: {
      serviceName: fc.constantFrom('notifier', 'widgetWriter', 'billing'),
      mode: failureModeArbitrary,
    },
    run: ({ services }, { serviceName, mode }) =>
      services[serviceName].gate.setMode(mode),
  },
  restoreServices: defineBackgroundStep(10, {}, ({ services }) => {
    const { billing, notifier, storage, widgetWriter } = services;
    [storage.writeGate, notifier.gate, widgetWriter.gate, billing.gate].forEach(
      gate => gate.setMode('succeed'),
    );
  }),
};
