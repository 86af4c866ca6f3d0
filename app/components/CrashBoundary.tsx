import { Component, type ReactNode } from 'react';
import { i18n } from '@i18n/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState icon="alert-circle-outline" title={i18n.t('unexpected')}>
        <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
