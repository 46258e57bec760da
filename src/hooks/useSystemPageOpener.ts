import { useToast } from '../contexts';

/** Returns a function that awaits the opening of a system page and reports a failure. */
export function useSystemPageOpener() {
  const showToast = useToast();
  return function openSystemPage(openPage: () => Promise<void>) {
    openPage().catch(() =>
      showToast("Your phone couldn't open that. Please try again."),
    );
  };
}
