import type { WidgetContent } from '@/domain/widget-content';
import type { WidgetPort } from '@/services/ports';

export interface FakeWidget extends WidgetPort {
  /** Undefined until the first update. */
  content: WidgetContent | undefined;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    content: undefined,
    update: async (content) => {
      widget.content = content;
    },
  };
  return widget;
}
