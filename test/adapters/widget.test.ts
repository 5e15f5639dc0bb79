import { AppRegistry, NativeModules } from 'react-native';

import { createWidgetAdapter, registerWidgetHandler } from '@/adapters/widget/widget';
import { computeWidgetLayout } from '@/adapters/widget/widget-layout';
import appConfig from '@/app.json';
import type { WidgetContent } from '@/domain/widget-content';

// Only the native module is replaced, so that the library builds the real widget tree.
jest.mock('react-native-android-widget', () => {
  const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  jest.requireActual('react-native').NativeModules.AndroidWidget = nativeModule;
  return jest.requireActual('react-native-android-widget');
});

interface WidgetNode {
  props: { text?: string };
  children: WidgetNode[];
}

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const WIDGET_INFO = { widgetName: 'NextAlarm', widgetId: 5, width: 342, height: 112 };
const CONTENT = { weekday: 'Wednesday', time: '12:05 AM' };

function listTexts({ props, children }: WidgetNode): string[] {
  return props.text === undefined ? children.flatMap(listTexts) : [props.text];
}

async function updateWidget(content: WidgetContent): Promise<WidgetNode> {
  await createWidgetAdapter().update(content);
  await new Promise(setImmediate);
  return drawWidgetById.mock.calls[0][0].light;
}

async function runWidgetTask(content: WidgetContent | undefined): Promise<void> {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetHandler(async () => content);
  await registerTask.mock.lastCall?.[1]()({ ...WIDGET_INFO, widgetAction: 'WIDGET_RESIZED' });
}

beforeEach(() => {
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
});

it.each([
  [CONTENT, ['Wednesday', '12:05 AM']],
  [null, ['No alarm set', 'Tap to add one']],
])('draws content=%j', async (content, expectedTexts) => {
  expect(listTexts(await updateWidget(content))).toEqual(expectedTexts);
});

it('opens the app on a tap', async () => {
  expect((await updateWidget(CONTENT)).props).toMatchObject({ clickAction: 'OPEN_APP' });
});

it('is labelled for screen readers', async () => {
  expect((await updateWidget(CONTENT)).props).toMatchObject({
    accessibilityLabel: 'Next alarm Wednesday 12:05 AM',
  });
});

it('updates the widget that app.json declares', async () => {
  await updateWidget(null);

  const widget = expect.objectContaining({ name: getWidgetInfo.mock.lastCall[0] });
  expect(appConfig.expo.plugins).toContainEqual([
    'react-native-android-widget',
    expect.objectContaining({ widgets: [widget] }),
  ]);
});

it('draws on a request from the launcher', async () => {
  await runWidgetTask(CONTENT);

  expect(listTexts(drawWidgetById.mock.calls[0][0].light)).toEqual(['Wednesday', '12:05 AM']);
});

it('keeps the picture if storage is unreadable', async () => {
  await runWidgetTask(undefined);

  expect(drawWidgetById).not.toHaveBeenCalled();
});

describe.each([
  [110, 40],
  [110, 300],
  [160, 100],
  [342, 40],
  [342, 112],
  [700, 400],
])('at %d x %d dp', (width, height) => {
  it.each([CONTENT, null])('fits content=%j at a legible size', (content) => {
    const fontSizes = computeWidgetLayout(content, { width, height }).lines.map(
      (line) => line.fontSize,
    );

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(content ? 12 : 10);
    expect(fontSizes.reduce((sum, fontSize) => sum + fontSize * 1.3, 0)).toBeLessThan(height);
  });
});

it('hides the sun where it would lie behind the time', () => {
  expect(computeWidgetLayout(CONTENT, { width: 110, height: 40 }).scene.sun.r).toBe(0);
});

it('shows the sun where it fits beside the time', () => {
  expect(computeWidgetLayout(CONTENT, WIDGET_INFO).scene.sun.r).toBeGreaterThan(0);
});

it('uses the default size until the launcher reports one', () => {
  expect(computeWidgetLayout(CONTENT, { width: 0, height: 0 })).toEqual(
    computeWidgetLayout(CONTENT, { width: 342, height: 112 }),
  );
});
