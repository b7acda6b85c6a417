// Keeps a fault in one screen, or a wait for its code, from blanking the whole app.
import { Component, Suspense, type ReactNode } from 'react';

import { Failed, Loading } from './states';

export class CrashBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    const { error } = this.state;
    if (error === null) return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Failed
        title="This screen stopped working"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
