import { AppButton } from '../ui';
import { faTriangleExclamation } from '../ui/icons';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';
import { StatusMessage } from './StatusMessage';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <ScreenLayout
      background="screen"
      footer={<AppButton label="Retry" onPress={onRetry} />}
    >
      <ScreenScrollView isCentered>
        <StatusMessage
          icon={faTriangleExclamation}
          tone="amber"
          title={title}
          message={message}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
