import {Component} from 'react';
import {RecoveryScreen} from './Recovery';

/** Shows the recovery screen after a render error. React requires a class. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Your notes are safe on this device."
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
