import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';

export function AboutSection(): ReactElement {
  const { getAppVersion } = useServices();
  return (
    <Section icon="info" title="About" summary={`Dawnsong ${getAppVersion()}`}>
      <Divider />
      <View style={styles.privacy}>
        <Text role="heading" aria-level={2} weight="medium">
          Privacy
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.statement}>
          Your alarms, music and pictures stay on this phone. Dawnsong has no account, no ads and no
          internet access, and collects nothing. The camera permission is only for the flash light:
          no picture is ever taken.
        </Text>
      </View>
      <Divider />
      <MenuRow
        icon="file-text"
        label="Open-source licenses"
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={() => router.navigate('/settings/licenses')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  privacy: { gap: SPACING.xs, paddingVertical: SPACING.md },
  statement: { lineHeight: 20 },
});
