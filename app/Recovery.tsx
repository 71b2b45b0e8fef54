import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { i18n } from '@/locales';

interface RecoveryProps {
  children: ReactNode;
}

/** Catches a render error, which React can do only in a class, and offers a fresh start. */
export class Recovery extends Component<RecoveryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={i18n.t('connection.crashTitle')}
          message={i18n.t('connection.crashMessage')}
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
