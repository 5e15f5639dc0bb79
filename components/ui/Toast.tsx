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
import { InlineAction, type Action } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

const DEFAULT_DURATION_MS = 4000;
/** Clears the list's add button and the editor's Save button. */
const DEFAULT_BOTTOM_OFFSET = 96;

interface ToastOptions {
  message: string;
  action?: Action;
  durationMs?: number;
  /** Called once, when the toast times out, is replaced, or after its action has run. */
  onHide?: (wasActionPressed: boolean) => void;
}

interface ToastControls {
  /** Replaces the current toast, if there is one. */
  showToast: (toast: ToastOptions) => void;
}

/** Holds one toast at a time outside React state, so that batching cannot skip an `onHide`. */
function createToastController(onChange: (toast: ToastOptions | null) => void) {
  let current: { toast: ToastOptions; timeoutId: ReturnType<typeof setTimeout> } | null = null;

  function hideToast(wasActionPressed = false): void {
    if (!current) return;
    const { toast, timeoutId } = current;
    current = null;
    clearTimeout(timeoutId);
    onChange(null);
    if (wasActionPressed) toast.action?.onPress();
    toast.onHide?.(wasActionPressed);
  }

  function showToast(toast: ToastOptions): void {
    hideToast();
    const timeoutId = setTimeout(() => hideToast(), toast.durationMs ?? DEFAULT_DURATION_MS);
    current = { toast, timeoutId };
    onChange(toast);
  }

  return { showToast, hideToast };
}

const ToastContext = createContext<ToastControls | null>(null);

interface ToastProviderProps {
  /** The distance from the bottom safe-area inset, in dp. */
  bottomOffset?: number;
  children: ReactNode;
}

export function ToastProvider({
  bottomOffset = DEFAULT_BOTTOM_OFFSET,
  children,
}: ToastProviderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [controller] = useState(() => createToastController(setToast));

  useEffect(() => () => controller.hideToast(), [controller]);

  return (
    <ToastContext value={controller}>
      {children}
      {/* A live region announces only changes, so it stays mounted while it is empty. */}
      <View
        role="status"
        aria-live="polite"
        collapsable={false}
        style={[styles.region, { bottom: insets.bottom + bottomOffset }]}
      >
        {toast && !isCovered && (
          <View style={styles.toast}>
            <Text color="inverseOnSurface" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <InlineAction
                label={toast.action.label}
                color="inversePrimary"
                onPress={() => controller.hideToast(true)}
              />
            )}
          </View>
        )}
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
    region: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.sm,
      backgroundColor: colors.inverseSurface,
    },
    message: { flex: 1, padding: SPACING.lg },
  });
