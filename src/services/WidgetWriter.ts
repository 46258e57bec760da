import type { WidgetContent } from '../core/types';

export interface WidgetWriter {
  /** Replaces the shared JSON value and redraws the widgets. */
  writeContent(content: WidgetContent): Promise<void>;
}
