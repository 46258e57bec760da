import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CalendarImportScreen } from '../features/calendar';
import { CommuteScreen } from '../features/commute';
import {
  EventEditorScreen,
  EventListScreen,
  TimelineScreen,
} from '../features/events';
import { GuidedPrepScreen } from '../features/guidedPrep';
import { PaywallScreen } from '../features/paywall';
import { RoutineEditorScreen, RoutineListScreen } from '../features/routines';
import { LegalScreen, SettingsScreen } from '../features/settings';
import { TemplatesScreen } from '../features/templates';
import type { RouteParams } from './types';

const Stack = createNativeStackNavigator<RouteParams>();

export function ScreenStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="Commute" component={CommuteScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="GuidedPrep" component={GuidedPrepScreen} />
      <Stack.Screen name="RoutineList" component={RoutineListScreen} />
      <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
      <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
