import {
  IconTile,
  ListRow,
  RowPanel,
  TextButton,
} from '../../../components/ui';
import { faStar } from '../../../components/ui/icons';
import { useServices, useStoreValue } from '../../../contexts';
import { FREE_EVENT_CAP } from '../../../core/pro/eventCap';
import { useAppNavigation, useSystemPageOpener } from '../../../hooks';

export function ProSettings() {
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const openSystemPage = useSystemPageOpener();
  const isPro = useStoreValue(state => state.isPro);
  return (
    <RowPanel>
      <ListRow
        title="Doorby Pro"
        subtitle={
          isPro ? 'Active' : `Free plan · ${FREE_EVENT_CAP} events at a time`
        }
        leading={<IconTile icon={faStar} tone="pro" />}
        trailing={
          isPro ? (
            <TextButton
              label="Manage"
              onPress={() =>
                openSystemPage(() => billing.openSubscriptionManagement())
              }
            />
          ) : (
            <TextButton
              label="Go Pro"
              onPress={() =>
                navigation.navigate('Paywall', { reason: 'upgrade' })
              }
            />
          )
        }
      />
    </RowPanel>
  );
}
