import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard } from 'react-native';
import { ToastMessage } from '../components/common';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 3500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback<ShowToast>(
    message => setToast({ message }),
    [],
  );

  useEffect(() => {
    if (toast) {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage message={toast.message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
