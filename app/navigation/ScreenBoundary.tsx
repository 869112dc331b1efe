import { Component, type ReactNode } from 'react';
import { Failure } from '../widgets/Failure.tsx';
import { Screen } from '../widgets/Screen.tsx';

interface Props {
  onRetry(): void;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

/** Keeps a screen that cannot be fetched or drawn from taking the whole app with it. */
export class ScreenBoundary extends Component<Props, State> {
  override state = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="" heading={false}>
        <Failure onRetry={this.retry} />
      </Screen>
    );
  }
}
