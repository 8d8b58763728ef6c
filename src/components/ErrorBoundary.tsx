import {Component, PropsWithChildren, ReactNode} from 'react';
import {AppButton} from './AppButton';
import {FailureView} from './FailureView';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a screen that failed to render with an explanation and a way back. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  override render(): ReactNode {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <FailureView
        title="Something went wrong"
        message="Everything you saved is safe."
        error={this.state.error}>
        <AppButton title="Start again" onPress={() => this.setState({error: null})} />
      </FailureView>
    );
  }
}
