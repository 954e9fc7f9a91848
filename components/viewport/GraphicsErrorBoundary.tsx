import { Component, type ReactNode } from 'react';

interface GraphicsErrorBoundaryProps {
  readonly onError: (error: Error) => void;
  readonly children: ReactNode;
}

/** Reports a GL context that could not be created, so that the rest of the screen stays usable. */
export class GraphicsErrorBoundary extends Component<GraphicsErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
