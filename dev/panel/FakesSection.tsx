import type { FakeServices } from '../fakes/createFakeServices';
import { LOCATION_ACCESS_STATES } from '../fakes/FakeLocator';
import { HARBOUR_ROAD } from '../fixtures/samples';
import { CheckboxControl, GateControl, SelectControl } from './controls';

export function FakesSection({ services }: { services: FakeServices }) {
  const {
    billing,
    calendarReader,
    connectivityMonitor,
    device,
    deviceGeocoder,
    locator,
    notifier,
    storage,
  } = services;

  /** Binds a control to a system setting, which the app reads when it is reopened. */
  function bindSetting<Fake, Key extends keyof Fake>(fake: Fake, key: Key) {
    return {
      value: fake[key],
      onChange(value: Fake[Key]) {
        fake[key] = value;
        device.reopenApp();
      },
    };
  }

  return (
    <section>
      <h2>Fakes</h2>
      <CheckboxControl
        label="Online"
        value={connectivityMonitor.isConnected}
        onChange={window.doorbyDev.setOnline}
      />
      <CheckboxControl
        label="Subscribed"
        value={billing.entitlement.isPro}
        onChange={isPro => billing.setPro(isPro)}
      />
      <SelectControl
        label="Purchase result"
        options={['purchased', 'pending', 'cancelled']}
        {...bindSetting(billing, 'purchaseStatus')}
      />
      <SelectControl
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        {...bindSetting(notifier, 'permissionStatus')}
      />
      <CheckboxControl
        label="Exact alarms"
        {...bindSetting(notifier, 'hasExactAlarms')}
      />
      <CheckboxControl
        label="Calendar permission"
        {...bindSetting(calendarReader, 'grantsPermission')}
      />
      <SelectControl
        label="Location access"
        options={LOCATION_ACCESS_STATES}
        {...bindSetting(locator, 'access')}
      />
      <CheckboxControl
        label="Geocoder matches any address"
        value={deviceGeocoder.result !== null}
        onChange={hasMatch =>
          window.doorbyDev.setGeocodeResult(hasMatch ? HARBOUR_ROAD : null)
        }
      />
      <GateControl label="Geocoder calls" gate={deviceGeocoder.gate} />
      <GateControl label="Position reads" gate={locator.positionGate} />
      <GateControl label="Billing calls" gate={billing.gate} />
      <GateControl label="Calendar reads" gate={calendarReader.gate} />
      <GateControl label="Notifier calls" gate={notifier.gate} />
      <GateControl label="Widget writes" gate={services.widgetWriter.gate} />
      <GateControl label="Storage writes" gate={storage.writeGate} />
    </section>
  );
}
