import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { logFailure } from '../services/diagnosticLog';

/** Shows `fallback` in place of children that threw while rendering. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ fallback: ReactNode }>,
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
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
