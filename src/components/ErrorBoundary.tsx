import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { logFailure } from '../services/diagnosticLog';

/** Shows a fallback in place of children that threw while rendering. `retry` mounts them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ renderFallback: (retry: () => void) => ReactNode }>,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    logFailure('renderScreen', error);
  }

  render() {
    const { children, renderFallback } = this.props;
    return this.state.hasFailed
      ? renderFallback(() => this.setState({ hasFailed: false }))
      : children;
  }
}
