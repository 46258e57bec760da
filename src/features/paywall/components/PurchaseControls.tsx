import {
  AppButton,
  Column,
  FieldMessage,
  Row,
  TextButton,
} from '../../../components/ui';
import type { RouteParams } from '../../../navigation/types';
import type { PriceState } from '../hooks/useSubscriptionPrice';
import type { TransactionStatus } from '../hooks/useTransaction';
import { PricePanel } from './PricePanel';

const MESSAGES_BY_STATUS: Partial<Record<TransactionStatus, string>> = {
  pending:
    'Your purchase is pending. Pro starts as soon as the store approves it.',
  cancelled: "Purchase cancelled. You haven't been charged.",
  failed:
    "The store couldn't complete that. Check your connection and try again.",
  timedOut:
    'The store is taking a while. If it goes through, Pro starts by itself. Or try again.',
  nothingToRestore:
    'Nothing to restore. This store account has no active subscription.',
};

export interface PurchaseControlsProps {
  price: PriceState;
  status: TransactionStatus;
  onSubscribe(): void;
  onRestore(): void;
  onReloadPrice(): void;
  onOpenDocument(documentName: RouteParams['Legal']['documentName']): void;
}

export function PurchaseControls({
  price,
  status,
  onOpenDocument,
  ...props
}: PurchaseControlsProps) {
  return (
    <Column>
      <FieldMessage
        message={MESSAGES_BY_STATUS[status]}
        color={status === 'failed' ? 'red' : 'amber'}
      />
      <Column gap="m">
        <PricePanel price={price} />
        {price === 'unavailable' ? (
          <AppButton label="Try again" onPress={props.onReloadPrice} />
        ) : (
          <AppButton
            label="Subscribe"
            isBusy={price === 'loading' || status === 'purchasing'}
            onPress={props.onSubscribe}
          />
        )}
      </Column>
      <Row justify="space-evenly" canWrap>
        <TextButton
          label="Terms"
          role="link"
          variant="muted"
          onPress={() => onOpenDocument('terms')}
        />
        <AppButton
          label="Restore"
          variant="plain"
          isBusy={status === 'restoring'}
          onPress={props.onRestore}
        />
        <TextButton
          label="Privacy"
          role="link"
          variant="muted"
          onPress={() => onOpenDocument('privacy')}
        />
      </Row>
    </Column>
  );
}
