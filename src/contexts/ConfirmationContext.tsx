import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  ConfirmationDialog,
  type ConfirmationText,
} from '../components/modals';
import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (text: ConfirmationText) => Promise<boolean>;

interface ConfirmationRequest {
  text: ConfirmationText;
  isOpen: boolean;
  resolve(isConfirmed: boolean): void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    text => new Promise(resolve => setRequest({ text, isOpen: true, resolve })),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog
          text={request.text}
          isOpen={request.isOpen}
          onAnswer={isConfirmed => {
            setRequest({ ...request, isOpen: false });
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
