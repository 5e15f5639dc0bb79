import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTheme } from '@/hooks/use-theme';

/** Renders `children` once storage has been read, and the loading or error state until then. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { reconcile } = useServices();
  const status = useSnapshot((snapshot) => snapshot.status);

  if (status === 'loading') {
    return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        title="Your alarms couldn’t be loaded"
        message="Nothing was changed or deleted. If this keeps happening, restart the phone."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => void reconcile() }}
      />
    );
  }
  return <>{children}</>;
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
