import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`. Its views are DOM elements, which take focus. */
export function installAccessibilityFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = (view, eventType) => {
    if (eventType === 'focus' && view instanceof HTMLElement) {
      view.focus({ preventScroll: true, focusVisible: false });
    }
  };
}
