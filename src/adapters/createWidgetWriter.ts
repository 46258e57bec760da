import type { WidgetWriter } from '../services/WidgetWriter';
import NativeDoorbyWidget from './specs/NativeDoorbyWidget';

export function createWidgetWriter(): WidgetWriter {
  return {
    writeContent: content =>
      NativeDoorbyWidget.writeContent(JSON.stringify(content)),
  };
}
