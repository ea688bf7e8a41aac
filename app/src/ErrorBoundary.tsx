import { Component, type ReactNode } from 'react';
import { ErrorState, Screen } from './components';

interface Props {
  onCrash: (error: Error) => void;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong in the app"
          message="Your home is not affected: the base station keeps following its schedules."
          onRetry={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
