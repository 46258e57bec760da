import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/adapters/createDeviceServices';
import { createStore } from './src/store/createStore';

// Created outside React, because notification actions also run with no screen.
const services = createDeviceServices();
const store = createStore(services);

function Root() {
  return (
    <App
      services={services}
      store={store}
      initialMetrics={initialWindowMetrics}
    />
  );
}

AppRegistry.registerComponent(appName, () => Root);
// Android runs this task when the time zone or the exact-alarm access changes.
AppRegistry.registerHeadlessTask(
  'SynchronizeStore',
  () => store.synchronizeDevice,
);
