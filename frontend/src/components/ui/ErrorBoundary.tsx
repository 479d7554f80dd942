import { reloadAppAsync } from 'expo';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crash')}
        action={{ title: t('common.retry'), onPress: () => void reloadAppAsync() }}
      />
    );
  }
}
