import {
  AppLogo,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import {
  AppButton,
  AppText,
  Column,
  IconButton,
  useAnnouncement,
} from '../../../components/ui';
import { faXmark } from '../../../components/ui/icons';
import { FREE_EVENT_CAP } from '../../../core/pro/eventCap';
import type { PaywallReason } from '../../../navigation/types';
import { useIsLargeText, useIsShortScreen } from '../../../theme';
import { BenefitList } from '../components/BenefitList';
import {
  PurchaseControls,
  type PurchaseControlsProps,
} from '../components/PurchaseControls';
import { styles } from './PaywallScreen.styles';

const MESSAGES_BY_REASON: Record<PaywallReason, string> = {
  eventCap: `Your ${FREE_EVENT_CAP} free events are in use.\nGo Pro to save this one too.`,
  template: 'This template comes with Pro.',
  routine: 'Premium routines come with Pro.',
  calendar: 'Calendar sync comes with Pro.',
  upgrade: 'Be on time for everything in your week.',
};

interface PaywallScreenViewProps extends PurchaseControlsProps {
  reason: PaywallReason;
  isPro: boolean;
  onClose(): void;
}

export function PaywallScreenView({
  reason,
  isPro,
  onClose,
  ...purchaseProps
}: PaywallScreenViewProps) {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const message = isPro
    ? "You're subscribed. Thank you!"
    : MESSAGES_BY_REASON[reason];
  useAnnouncement(message);
  const controls = isPro ? (
    <AppButton label="Continue" onPress={onClose} />
  ) : (
    <PurchaseControls {...purchaseProps} />
  );
  return (
    <ScreenLayout
      background="panel"
      appBar={<IconButton icon={faXmark} label="Close" onPress={onClose} />}
      footer={!isLargeText && controls}
      footerStyle={isShortScreen ? undefined : styles.borderlessFooter}
    >
      <ScreenScrollView>
        <Column align="center" gap="s" style={styles.hero}>
          {!isShortScreen && <AppLogo size={88} />}
          <AppText role="heading" variant="hero" align="center">
            {'Doorby '}
            <AppText variant="hero" color="pro">
              Pro
            </AppText>
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
        <BenefitList isUnlocked={isPro} />
        {isLargeText && controls}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
