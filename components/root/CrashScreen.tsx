import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useServices } from '@/hooks/use-services';
import { useWakeUpView } from '@/hooks/use-snapshot';
import { useWakeUpActions } from '@/hooks/use-wake-up-actions';

interface CrashScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Needs no navigator, since that may be what crashed. */
export function CrashScreen({ error, onRetry }: CrashScreenProps): ReactElement {
  const { logError } = useServices();
  const view = useWakeUpView();

  useEffect(() => logError('render screen', error), [logError, error]);

  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message="This screen couldn’t be shown. Your alarms are saved and will still ring."
        action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
      />
      {view && <DismissFooter view={view} />}
    </Screen>
  );
}

function DismissFooter({ view }: { view: WakeUpView }): ReactElement {
  const { dismiss } = useWakeUpActions(view);
  return (
    <View style={styles.footer}>
      <Button
        variant="tonal"
        size="large"
        icon="bell-off"
        label={view.isTest ? 'Stop test' : 'Dismiss alarm'}
        onPress={dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.xl },
});
