import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from './ui';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          bodyStyle="pickup"
          title="Hoodpin stalled"
          message="Something went wrong on our side. Everything you saved is still here."
          action={{
            label: 'Restart',
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
