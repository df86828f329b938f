import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Shows the recovery screen after a render error. The stores live above it, so a retry loses no edit. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen cause="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
