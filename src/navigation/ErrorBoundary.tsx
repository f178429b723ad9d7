import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retrying mounts the children again. The store is above the boundary, so no data is lost. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen
        failure="crash"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
