import { Switch, View } from 'react-native';
import { TitledSection } from '../../../components/common';
import { BufferField, CalendarChoiceSheet } from '../../../components/modals';
import {
  Column,
  DisclosureIcon,
  FieldMessage,
  ListRow,
  ProBadge,
  Row,
  RowPanel,
  TextButton,
} from '../../../components/ui';
import { useActions, useServices, useStoreValue } from '../../../contexts';
import {
  useAppNavigation,
  useCalendarChoice,
  useSystemPageOpener,
} from '../../../hooks';
import { isCalendarSynced } from '../../../store/state';
import { useColors } from '../../../theme';

function CalendarSyncRow() {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { enableCalendarSync, disableCalendarSync } = useActions();
  const { device } = useServices();
  const openSystemPage = useSystemPageOpener();
  const isPro = useStoreValue(state => state.isPro);
  const isSynced = useStoreValue(isCalendarSynced);
  const isDenied = useStoreValue(
    state => state.calendar.status === 'permissionDenied',
  );

  function handleChange(isEnabled: boolean) {
    if (!isPro) {
      navigation.navigate('Paywall', { reason: 'calendar' });
    } else if (isEnabled) {
      enableCalendarSync();
    } else {
      disableCalendarSync();
    }
  }

  return (
    <View>
      <ListRow
        title="Calendar sync"
        trailing={
          <Row gap="m">
            {!isPro && <ProBadge />}
            <Switch
              accessibilityLabel="Calendar sync"
              value={isSynced}
              trackColor={{
                false: colors.borderStrong,
                true: colors.accentFill,
              }}
              thumbColor={colors.onAccent}
              onValueChange={handleChange}
            />
          </Row>
        }
      />
      {isDenied && (
        <Column>
          <FieldMessage message="Calendar access is off, so sync is off too." />
          <Row>
            <TextButton
              label="Open system settings"
              onPress={() => openSystemPage(() => device.openAppSettings())}
            />
          </Row>
        </Column>
      )}
    </View>
  );
}

function CalendarChoiceRow() {
  const [sheetProps, openSheet] = useCalendarChoice();
  const calendar = sheetProps.calendars.find(
    ({ id }) => id === sheetProps.selectedId,
  );
  return (
    <>
      <ListRow
        title="Calendar"
        subtitle={calendar?.title ?? 'Choose one'}
        trailing={<DisclosureIcon />}
        onPress={openSheet}
      />
      <CalendarChoiceSheet {...sheetProps} />
    </>
  );
}

export function PlanningSettings() {
  const navigation = useAppNavigation();
  const { setDefaultBuffer } = useActions();
  const defaultBufferMin = useStoreValue(
    state => state.settings.defaultBufferMin,
  );
  const isSynced = useStoreValue(isCalendarSynced);
  return (
    <TitledSection title="Planning">
      <RowPanel>
        <ListRow
          title="Default buffer"
          trailing={
            <BufferField
              label="Default buffer"
              minutes={defaultBufferMin}
              onChange={setDefaultBuffer}
            />
          }
        />
        <CalendarSyncRow />
        {isSynced && <CalendarChoiceRow />}
        {isSynced && (
          <ListRow
            title="Import appointments"
            trailing={<DisclosureIcon />}
            onPress={() => navigation.navigate('CalendarImport')}
          />
        )}
      </RowPanel>
    </TitledSection>
  );
}
