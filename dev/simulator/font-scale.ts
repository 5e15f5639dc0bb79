/** Emulates Android's font size setting, which react-native-web does not have. */
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const STORAGE_KEY = 'dawnsong.simulator.font-scale';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

export function getFontScale(): number {
  return Number(localStorage.getItem(STORAGE_KEY) ?? 1);
}

/** Takes effect at the next reload, as Android recreates the activity. */
export function setFontScale(fontScale: number): void {
  localStorage.setItem(STORAGE_KEY, String(fontScale));
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const style = [
    props.style,
    fontSize ? { fontSize: fontSize * scale } : null,
    lineHeight ? { lineHeight: lineHeight * fontScale } : null,
  ];
  return { ...props, style };
}

/** Scales linearly, which is the worst case: Android 14 and later enlarge big text less. */
export function applyFontScale(): void {
  const fontScale = getFontScale();
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
