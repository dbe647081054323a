import { Component } from 'react';
import type { ReactNode } from 'react';

type Props = {
  children: ReactNode;
  renderFallback: (error: Error, reset: () => void) => ReactNode;
};

type State = { error: Error | null };

export default class ErrorBoundary extends Component<Props, State> {
  constructor(props: Props) {
    super(props);
    this.state = { error: null };
  }

  static getDerivedStateFromError(error: unknown): State {
    return { error: error instanceof Error ? error : new Error(String(error)) };
  }

  override render() {
    const { children, renderFallback } = this.props;
    const { error } = this.state;
    return error
      ? renderFallback(error, () => this.setState({ error: null }))
      : children;
  }
}
