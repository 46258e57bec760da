import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppText } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { DataSettings } from '../components/DataSettings';
import { PlanningSettings } from '../components/PlanningSettings';
import { ProSettings } from '../components/ProSettings';
import { ReminderSettings } from '../components/ReminderSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <ScreenLayout
      appBar={<AppBar title="Settings" onBack={navigation.goBack} />}
    >
      <ScreenScrollView>
        <ProSettings />
        <ReminderSettings />
        <PlanningSettings />
        <DataSettings />
        <AppText variant="detail" color="textSecondary" align="center">
          No account. Nothing is sent to us.
        </AppText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
