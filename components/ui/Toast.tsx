import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCovered } from '@/components/ui/CoveredProvider';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import {
  createToastController,
  type ActiveToast,
  type ToastControls,
} from '@/components/ui/toast-controller';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

/** Clears the list's add button and the editor's Save button. */
const BOTTOM_OFFSET = 96;

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [toasts, setToasts] = useState<ActiveToast[]>([]);
  const [controller] = useState(() => createToastController(setToasts));

  useEffect(() => controller.hideAllToasts, [controller]);

  return (
    <ToastContext value={controller}>
      {children}
      {/* A live region announces only changes, so it stays mounted while it is empty. */}
      <View
        role="status"
        aria-live="polite"
        collapsable={false}
        style={[styles.region, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {!isCovered &&
          toasts.map((toast) => (
            <View key={toast.id} style={styles.toast}>
              <Text color="inverseOnSurface" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <InlineAction
                  label={toast.action.label}
                  color="inversePrimary"
                  onPress={() => controller.runAction(toast)}
                />
              )}
            </View>
          ))}
      </View>
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor.');
  return controls;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    region: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, gap: SPACING.xs },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.sm,
      backgroundColor: colors.inverseSurface,
    },
    message: { flex: 1, padding: SPACING.lg },
  });
