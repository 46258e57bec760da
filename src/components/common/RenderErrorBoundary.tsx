import { Component, type PropsWithChildren } from 'react';
import { FailureScreen } from './FailureScreen';

export class RenderErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved events and reminders are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
