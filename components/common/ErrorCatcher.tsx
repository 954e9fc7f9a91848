import { Component, type ReactNode } from 'react';

interface ErrorCatcherProps {
  readonly onError: (error: Error) => void;
  readonly children: ReactNode;
}

/** Reports a render error of its children and then renders nothing, so that its parent decides what to show. */
export class ErrorCatcher extends Component<ErrorCatcherProps, { hasFailed: boolean }> {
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
