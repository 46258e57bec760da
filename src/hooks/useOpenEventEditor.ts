import { useServices, useStore } from '../contexts';
import type { DraftContext } from '../core/drafts/createEventDraft';
import type { EventDraft } from '../core/drafts/eventDraft';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the Event Editor on the result of createDraft. */
export function useOpenEventEditor() {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const store = useStore();

  return function openEventEditor(
    createDraft: (context: DraftContext) => EventDraft,
  ) {
    const { timeLocale, settings } = store.getState();
    const draft = createDraft({
      now: clock.getCurrentTime(),
      timeZone: timeLocale.timeZone,
      defaultBufferMin: settings.defaultBufferMin,
    });
    navigation.navigate('EventEditor', { draft });
  };
}
