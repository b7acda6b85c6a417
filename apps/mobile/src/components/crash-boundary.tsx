// Keeps a fault in one screen from blanking the whole app.
import { Component, type ReactNode } from 'react';

import { Failed } from './states';

export class CrashBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return (
      <Failed
        title="This screen stopped working"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
