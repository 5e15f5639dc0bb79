import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineAction, type Action } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

/** The action wraps below the text when it would leave less than this width, in dp. */
const MIN_BODY_WIDTH = 200;

const SEVERITY_STYLES = {
  severe: { role: 'alert', container: 'danger', content: 'onDanger' },
  mild: { role: 'status', container: 'primaryContainer', content: 'onPrimaryContainer' },
} as const;

interface NoticeProps {
  severity?: keyof typeof SEVERITY_STYLES;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** Shown before `action`, and only with it. */
  secondaryAction?: Action;
}

export function Notice({
  severity = 'mild',
  icon,
  title,
  message,
  action,
  secondaryAction,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { role, container, content } = SEVERITY_STYLES[severity];
  return (
    <View
      role={role}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
        <Icon name={icon} size={24} color={content} />
        <View style={styles.labels}>
          <Text weight="semibold" color={content}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="bodySmall" color={content}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <View style={styles.actions}>
          {secondaryAction && <InlineAction {...secondaryAction} color={content} />}
          <InlineAction {...action} color={content} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: RADII.card,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
