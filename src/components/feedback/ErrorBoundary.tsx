import { Component, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Rendered in place of children that threw. `onRetry` mounts them again. */
  Fallback?: ComponentType<{ onRetry: () => void }>;
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private readonly remountChildren = (): void => this.setState({ hasCrashed: false });

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed
      ? Fallback && <Fallback onRetry={this.remountChildren} />
      : children;
  }
}
