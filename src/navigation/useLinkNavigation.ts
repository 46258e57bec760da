import { useEffect } from 'react';
import { useActions, useServices } from '../contexts';
import { ignoreError } from '../utils/ignoreError';

const LINK_PATTERN = /^doorby:\/\/(?:event\/([\w-]+))?/i;

/** Opens the event of a doorby://event/ID link. Any other doorby:// link opens Home. */
export function useLinkNavigation(): void {
  const { device } = useServices();
  const { requestEventNavigation } = useActions();

  useEffect(() => {
    function handleUrl(url: string | null) {
      const match = LINK_PATTERN.exec(url ?? '');
      if (match) {
        requestEventNavigation(match[1] ?? '');
      }
    }
    device.getInitialUrl().then(handleUrl, ignoreError);
    return device.subscribeToUrls(handleUrl);
  }, [device, requestEventNavigation]);
}
