import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces children that threw with `CrashScreen`, which mounts them again. */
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
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={this.remountChildren} />
    ) : (
      this.props.children
    );
  }
}
