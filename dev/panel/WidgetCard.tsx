import type { ReactElement } from 'react';

import { buildSceneSvg } from '@/adapters/widget/scene-svg';
import { computeWidgetLayout } from '@/adapters/widget/widget-layout';
import { SUNRISE_SCENE } from '@/constants/sunrise-scene';

import { Card, type CardProps } from './controls';

const WIDGET_SIZE = { width: 320, height: 104 };

/** Draws the widget with the same layout and scene as the launcher does. */
export function WidgetCard({ simulator }: CardProps): ReactElement {
  const content = simulator.fakes.widget.content ?? null;
  const { scene, padding, cornerRadius, lines } = computeWidgetLayout(content, WIDGET_SIZE);
  const style = {
    ...WIDGET_SIZE,
    paddingInline: padding,
    borderRadius: cornerRadius,
    color: SUNRISE_SCENE.textColor,
    backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(buildSceneSvg(scene))}")`,
  };
  return (
    <Card title="Home-screen widget">
      <div className="widget" style={style}>
        {lines.map(({ text, fontSize }) => (
          <div key={text} style={{ fontSize }}>
            {text}
          </div>
        ))}
      </div>
    </Card>
  );
}
