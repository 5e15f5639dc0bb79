import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineAction, type Action } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useTheme } from '@/hooks/use-theme';

const SEVERITY_STYLES = {
  severe: { role: 'alert', container: 'error', content: 'onError' },
  mild: { role: 'status', container: 'primaryContainer', content: 'onPrimaryContainer' },
} as const;

interface NoticeProps {
  severity?: keyof typeof SEVERITY_STYLES;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Notice({
  severity = 'mild',
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { role, container, content } = SEVERITY_STYLES[severity];
  return (
    <View
      role={role}
      aria-live="polite"
      style={[
        styles.notice,
        isLargeText && styles.stackedNotice,
        { backgroundColor: colors[container] },
      ]}
    >
      <View style={[styles.body, !isLargeText && styles.bodyInRow]}>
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
      {action && <InlineAction {...action} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  stackedNotice: { flexDirection: 'column', alignItems: 'flex-end' },
  body: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  bodyInRow: { flex: 1, paddingRight: SPACING.xs },
  labels: { flex: 1 },
});
