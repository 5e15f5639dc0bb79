import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widget-content';
import type { WidgetPort } from '@/services/ports';

import { NextAlarmWidget } from './NextAlarmWidget';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'NextAlarm';

export function createWidgetAdapter(): WidgetPort {
  return {
    update: (content) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => <NextAlarmWidget content={content} size={widgetInfo} />,
      }),
  };
}

/**
 * Draws the widget when the launcher adds, restores or resizes it. If `getContent` resolves to
 * undefined, the widget keeps its picture instead of claiming that no alarm is set.
 */
export function registerWidgetHandler(getContent: () => Promise<WidgetContent | undefined>): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const content = await getContent();
    if (content === undefined) return;
    renderWidget(<NextAlarmWidget content={content} size={widgetInfo} />);
  });
}
