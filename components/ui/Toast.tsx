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
/** A toast outlasts its action by this long, so that a double tap cannot reach what is below. */
const DOUBLE_TAP_GUARD_MS = 500;

interface ToastOptions {
  message: string;
  action?: Action;
  durationMs?: number;
  /** Called once, when the toast is removed. */
  onHide?: (wasActionPressed: boolean) => void;
}

interface ActiveToast extends ToastOptions {
  id: number;
  timeoutId?: ReturnType<typeof setTimeout>;
  wasActionPressed: boolean;
}

interface ToastControls {
  /** Replaces the toast that has no action. A toast with an action stays for its full duration. */
  showToast: (toast: ToastOptions) => void;
}

/** Holds the toasts outside React state, so that batching cannot skip an `onHide`. */
function createToastController(onChange: (toasts: ActiveToast[]) => void) {
  let toasts: ActiveToast[] = [];
  let nextId = 0;

  function hideToast(toast: ActiveToast): void {
    clearTimeout(toast.timeoutId);
    toasts = toasts.filter((other) => other !== toast);
    onChange(toasts);
    toast.onHide?.(toast.wasActionPressed);
  }

  function scheduleHide(toast: ActiveToast, delayMs: number): void {
    clearTimeout(toast.timeoutId);
    toast.timeoutId = setTimeout(() => hideToast(toast), delayMs);
  }

  function showToast(options: ToastOptions): void {
    toasts.filter(({ action }) => !action).forEach(hideToast);
    const toast = { ...options, id: nextId++, wasActionPressed: false };
    scheduleHide(toast, options.durationMs ?? DEFAULT_DURATION_MS);
    toasts = [toast, ...toasts];
    onChange(toasts);
  }

  function runAction(toast: ActiveToast): void {
    if (toast.wasActionPressed || !toasts.includes(toast)) return;
    toast.wasActionPressed = true;
    scheduleHide(toast, DOUBLE_TAP_GUARD_MS);
    toast.action?.onPress();
  }

  return { showToast, runAction, hideAllToasts: () => toasts.forEach(hideToast) };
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
        style={[styles.region, { bottom: insets.bottom + bottomOffset }]}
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
