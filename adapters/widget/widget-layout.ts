import type { SunriseLayout } from '@/constants/sunrise-scene';
import { clampToRange } from '@/domain/limits';
import type { WidgetContent } from '@/domain/widget-content';

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

interface WidgetLine {
  text: string;
  fontSize: number;
}

export interface WidgetLayout {
  /** The sun has radius 0 where it would lie behind the text. */
  scene: SunriseLayout;
  padding: number;
  cornerRadius: number;
  lines: WidgetLine[];
}

/** Used until the launcher reports a size. */
export const DEFAULT_WIDGET_SIZE: WidgetSize = { width: 342, height: 112 };
/** Upper bounds for the Outfit typeface, as multiples of the font size. */
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.3;

/** Scales the text and the drawing to a widget of any size from 110 x 40 dp. */
export function computeWidgetLayout(content: WidgetContent, size: WidgetSize): WidgetLayout {
  const { width, height } = size.width > 0 && size.height > 0 ? size : DEFAULT_WIDGET_SIZE;
  const padding = clampToRange(Math.min(width * 0.07, height * 0.25), { min: 10, max: 22 });

  function fitLine(text: string, maxFontSize: number): WidgetLine {
    const fittingFontSize = (width - 2 * padding) / (text.length * CHARACTER_WIDTH_EM);
    return { text, fontSize: Math.floor(Math.min(maxFontSize, fittingFontSize)) };
  }

  const captionFontSize = clampToRange(height * 0.125, { min: 12, max: 20 });
  const lines = content
    ? [fitLine(content.weekday, captionFontSize), fitLine(content.time, Math.min(height * 0.4, 72))]
    : [
        fitLine('No alarm set', clampToRange(height * 0.22, { min: 16, max: 32 })),
        fitLine('Tap to add one', captionFontSize),
      ];

  return {
    scene: computeScene({ width, height }, lines, padding),
    padding,
    cornerRadius: Math.min(28, height / 3),
    lines,
  };
}

function computeScene(size: WidgetSize, lines: WidgetLine[], padding: number): SunriseLayout {
  const { width, height } = size;
  const radius = Math.min(height * 0.23, width * 0.12, 40);
  const sun = { cx: width - radius * 2.3, cy: height - radius * 0.62, r: radius };

  const lineWidths = lines.map((line) => line.text.length * line.fontSize * CHARACTER_WIDTH_EM);
  const textHeight = lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT_EM, 0);
  const isBesideText = padding + Math.max(...lineWidths) <= sun.cx - radius * 1.5;
  const isBelowText = (height + textHeight) / 2 <= sun.cy - radius * 1.5;

  return {
    ...size,
    sun: isBesideText || isBelowText ? sun : { ...sun, r: 0 },
    hillsHeight: radius * 1.15,
  };
}
