import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Switch, type SwitchProps } from '@/components/ui/Switch';
import { SWITCH_WIDTH } from '@/components/ui/SwitchTrack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

const CHEVRON_SIZE = 20;
/** Below this window width divided by the font scale, the title needs the icon's space. */
const MIN_SCALED_WIDTH_FOR_ICON = 330;

interface SectionProps {
  icon: IconName;
  title: string;
  summary: string;
  /** The label of an error badge after the summary. */
  warning?: string;
  /** Adds a switch to the header, with `title` as its accessible name. */
  toggle?: Omit<SwitchProps, 'label'>;
  isInitiallyOpen?: boolean;
  /** Mounted only while the section is open. */
  children?: ReactNode;
  /** Makes the header lead to another screen instead of opening the section. */
  onNavigate?: () => void;
}

export function Section({
  icon,
  title,
  summary,
  warning,
  toggle,
  isInitiallyOpen = false,
  children,
  onNavigate,
}: SectionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const expansionIcon = isOpen ? 'chevron-up' : 'chevron-down';
  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          aria-label={[title, summary, warning].filter(Boolean).join(', ')}
          aria-expanded={onNavigate ? undefined : isOpen}
          onPress={onNavigate ?? (() => setIsOpen(!isOpen))}
          style={styles.headerButton}
        >
          {width / fontScale >= MIN_SCALED_WIDTH_FOR_ICON && (
            <View style={styles.iconCircle}>
              <Icon name={icon} color="primary" />
            </View>
          )}
          <View style={[styles.labels, toggle && styles.labelsBesideSwitch]}>
            <Text weight="medium">{title}</Text>
            <View style={styles.summaryRow}>
              <Text variant="bodySmall" color="onSurfaceVariant" style={styles.summary}>
                {summary}
              </Text>
              {warning !== undefined && <Badge label={warning} tone="error" />}
            </View>
          </View>
          <Icon
            name={onNavigate ? 'chevron-right' : expansionIcon}
            size={CHEVRON_SIZE}
            color="onSurfaceVariant"
          />
        </Touchable>
        {/* The switch overlays the button because screen readers skip a nested control. */}
        {toggle && (
          <View style={styles.switch}>
            <Switch label={title} {...toggle} />
          </View>
        )}
      </View>
      {isOpen && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { justifyContent: 'center' },
    headerButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    iconCircle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryContainer,
    },
    labels: { flex: 1 },
    summaryRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      rowGap: 2,
    },
    summary: { maxWidth: '100%' },
    labelsBesideSwitch: { marginRight: SWITCH_WIDTH + SPACING.xs },
    switch: { position: 'absolute', right: SPACING.lg + CHEVRON_SIZE + SPACING.md },
    content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  });
