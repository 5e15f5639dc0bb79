import type { Action } from '@/components/ui/InlineAction';

const DEFAULT_DURATION_MS = 4000;
/** A toast outlasts its action by this long, so that a double tap cannot reach what is below. */
const DOUBLE_TAP_GUARD_MS = 500;

interface ToastOptions {
  message: string;
  action?: Action;
  durationMs?: number;
  /** Called once, when the toast is removed. */
  onHide?: (wasActionPressed: boolean) => void;
}

export interface ActiveToast extends ToastOptions {
  id: number;
  timeoutId?: ReturnType<typeof setTimeout>;
  wasActionPressed: boolean;
}

export interface ToastControls {
  /** Replaces the toast that has no action. A toast with an action stays for its full duration. */
  showToast: (toast: ToastOptions) => void;
}

interface ToastController extends ToastControls {
  runAction: (toast: ActiveToast) => void;
  hideAllToasts: () => void;
}

/** Holds the toasts outside React state, so that batching cannot skip an `onHide`. */
export function createToastController(onChange: (toasts: ActiveToast[]) => void): ToastController {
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
