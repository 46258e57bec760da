import type { WidgetContent } from '../../src/core/types';
import type { WidgetWriter } from '../../src/services/WidgetWriter';
import { CallGate } from './CallGate';

export class FakeWidgetWriter implements WidgetWriter {
  content: WidgetContent = { entries: [] };
  gate = new CallGate();

  async writeContent(content: WidgetContent) {
    await this.gate.admitCall();
    this.content = content;
  }
}
