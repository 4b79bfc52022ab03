import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  onBack?: () => void;
  /** Replaces the general error message. */
  renderFallback?: (retryRender: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    const { renderFallback, onBack } = this.props;
    const retryRender = (): void => this.setState({ hasError: false });
    return renderFallback?.(retryRender) ?? <ErrorState onRetry={retryRender} onBack={onBack} />;
  }
}
