/** Runs before every test file of the `screens` project. */
import { format } from 'node:util';

// Registers the mocks of Gesture Handler and expo-linking before a test file imports either.
import 'expo-router/testing-library';
import { ScrollView } from 'react-native';

// expo-router's testing library substitutes this mock, which lacks `isWorkletFunction`.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The test renderer performs no layout, so FlashList would measure an empty viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// Reanimated warns about a scroll view without a native tag, which React Native's mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

const consoleMessages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...args: unknown[]) => {
    consoleMessages.push(`console.${level}: ${format(...args)}`);
  };
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
