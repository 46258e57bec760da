import { useStoreValue } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/types';
import { useSubscriptionPrice } from '../hooks/useSubscriptionPrice';
import { useTransaction } from '../hooks/useTransaction';
import { PaywallScreenView } from './PaywallScreen.view';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const isPro = useStoreValue(state => state.isPro);
  const { price, loadPrice } = useSubscriptionPrice();
  const { status, startPurchase, startRestore } = useTransaction();
  return (
    <PaywallScreenView
      reason={route.params.reason}
      isPro={isPro}
      price={price}
      status={status}
      onSubscribe={startPurchase}
      onRestore={startRestore}
      onReloadPrice={loadPrice}
      onOpenDocument={documentName =>
        navigation.navigate('Legal', { documentName })
      }
      onClose={navigation.goBack}
    />
  );
}
