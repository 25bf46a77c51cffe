import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';

type ErrorBoundaryProps = PropsWithChildren<{
  onError: (error: unknown) => void;
}>;

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retry mounts the children again, which returns navigation to its first screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen
        title="Something slipped"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
