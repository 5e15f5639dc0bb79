import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsPage } from '@/components/settings/SettingsPage';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import licenses from '@/constants/licenses.json';
import { SPACING } from '@/constants/spacing';

/** Returns "Feather icons and 80 more". */
function formatSummary(names: readonly string[]): string {
  return names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(' and ');
}

/** `npm run licenses` generates the data. */
export function LicensesScreen(): ReactElement {
  return (
    <SettingsPage title="Open-source licenses" parentHref="/settings">
      {licenses.map(({ title, notices, text }) => (
        <Section
          key={title}
          icon="file-text"
          title={title}
          summary={formatSummary(notices.flatMap(({ names }) => names))}
        >
          <View style={styles.content}>
            <Divider />
            {notices.map(({ names, copyright }) => (
              <View key={copyright}>
                <Text variant="bodySmall">{names.join(', ')}</Text>
                {copyright !== '' && (
                  <Text variant="caption" color="onSurfaceVariant">
                    {copyright}
                  </Text>
                )}
              </View>
            ))}
            <Divider />
            <Text variant="caption" color="onSurfaceVariant" selectable>
              {text}
            </Text>
          </View>
        </Section>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
