import { ActivityIndicator, View } from 'react-native';
import { NoticeCard } from '../../../components/common';
import { AppText, ListRow } from '../../../components/ui';
import { faTriangleExclamation } from '../../../components/ui/icons';
import type { SubscriptionPrice } from '../../../services/Billing';
import { createStylesHook, RADII, SPACING, useColors } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { PriceState } from '../hooks/useSubscriptionPrice';

const PERIOD_NAMES = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

function formatBillingPeriod({
  periodUnit,
  periodCount,
}: SubscriptionPrice): string {
  return periodCount === 1
    ? PERIOD_NAMES[periodUnit]
    : `Every ${formatCount(periodCount, periodUnit)}`;
}

export function PricePanel({ price }: { price: PriceState }) {
  const colors = useColors();
  const styles = useStyles();
  if (price === 'unavailable') {
    return (
      <NoticeCard
        icon={faTriangleExclamation}
        tone="amber"
        title="Price unavailable"
        message="The store didn't answer. Check your connection and try again."
      />
    );
  }
  return (
    <View style={styles.panel}>
      {price === 'loading' ? (
        <ListRow
          title="Getting the price…"
          subtitle="Asking your app store"
          trailing={<ActivityIndicator color={colors.accent} />}
        />
      ) : (
        <ListRow
          title={formatBillingPeriod(price)}
          subtitle="Renews until you cancel"
          trailing={<AppText variant="title">{price.displayPrice}</AppText>}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADII.panel,
    backgroundColor: colors.accentBackground,
  },
}));
