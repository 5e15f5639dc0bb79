import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import type { RingSession } from '@/domain/ring-session';

function describeDeferredActions({ preAlarm, screenLight }: RingSession['preActions']): string {
  if (preAlarm.status !== 'deferred') return 'light was';
  return screenLight.status === 'deferred' ? 'music and light were' : 'music was';
}

/** Names the deferred pre-actions. `color` is a color value that is legible on the background. */
export function BatteryNote({
  session,
  color,
}: {
  session: RingSession;
  color: string;
}): ReactElement {
  return (
    <View style={[styles.note, { borderColor: `${color}55` }]}>
      <Icon name="battery" size={18} style={{ color }} />
      <Text variant="bodySmall" maxFontSizeMultiplier={1.5} style={[styles.text, { color }]}>
        The battery was low, so the {describeDeferredActions(session.preActions)} held back.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: 264,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  text: { flexShrink: 1 },
});
