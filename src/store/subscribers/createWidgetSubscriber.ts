import { buildWidgetContent } from '../../core/widget/buildWidgetContent';
import { commitSettings } from '../commits';
import type { ActionContext } from '../createActionContext';
import { createSubscriber, type Subscriber } from './createSubscriber';

/** Rewrites the widget's content whenever it differs from the last write. */
export function createWidgetSubscriber(context: ActionContext): Subscriber {
  let writtenSignature: string | null = null;

  return createSubscriber(context, async () => {
    const { openEvents, timeLocale, settings } = context.getState();
    const content = buildWidgetContent(
      openEvents,
      context.getCurrentTime(),
      timeLocale.timeZone,
    );

    const widgetEventId = content.entries.at(0)?.eventId ?? null;
    if (widgetEventId !== settings.widgetEventId) {
      commitSettings(context, { widgetEventId });
    }

    const signature = JSON.stringify([content, timeLocale]);
    if (signature !== writtenSignature) {
      await context.services.widgetWriter.writeContent(content);
      writtenSignature = signature;
    }
  });
}
