import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/components/root/CrashScreen';

interface CrashBoundaryState {
  crash: { error: unknown } | null;
}

/** Replaces `children` with the crash screen after they throw. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}
