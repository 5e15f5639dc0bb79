import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { SUNRISE_SCENE } from '@/constants/sunrise-scene';
import { FONT_FAMILIES } from '@/constants/typography';
import type { WidgetContent } from '@/domain/widget-content';

import { buildSceneSvg } from './scene-svg';
import { computeWidgetLayout, type WidgetSize } from './widget-layout';

interface NextAlarmWidgetProps {
  content: WidgetContent;
  size: WidgetSize;
}

const FILL = { width: 'match_parent', height: 'match_parent' } as const;

/** The widget library calls this as a plain function, so it cannot use hooks. */
export function NextAlarmWidget({ content, size }: NextAlarmWidgetProps): ReactElement {
  const { scene, padding, cornerRadius, lines } = computeWidgetLayout(content, size);
  return (
    <OverlapWidget
      clickAction="OPEN_APP"
      accessibilityLabel={
        content ? `Next alarm ${content.weekday} ${content.time}` : 'No alarm set'
      }
      style={{ ...FILL, borderRadius: cornerRadius, overflow: 'hidden' }}
    >
      <SvgWidget svg={buildSceneSvg(scene)} style={FILL} />
      <FlexWidget style={{ ...FILL, justifyContent: 'center', paddingHorizontal: padding }}>
        {lines.map(({ text, fontSize }) => (
          <TextWidget
            key={text}
            text={text}
            maxLines={1}
            // The font size is fitted to the widget, which the user resizes for larger text.
            allowFontScaling={false}
            style={{ fontSize, fontFamily: FONT_FAMILIES.regular, color: SUNRISE_SCENE.textColor }}
          />
        ))}
      </FlexWidget>
    </OverlapWidget>
  );
}
