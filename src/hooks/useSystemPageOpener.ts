import { useToast } from '../contexts';

/** Returns a function that calls openPage and shows a toast if it rejects. */
export function useSystemPageOpener() {
  const showToast = useToast();
  return function openSystemPage(openPage: () => Promise<void>) {
    openPage().catch(() =>
      showToast("Your phone couldn't open that. Please try again."),
    );
  };
}
