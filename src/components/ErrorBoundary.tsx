import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { PrimaryButton } from './PrimaryButton';
import { Screen } from './Screen';

function ErrorScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crash.title')}
        hint={t('common.crash.message')}
      >
        <PrimaryButton label={t('common.crash.action')} icon="refresh" onPress={onReset} />
      </EmptyState>
    </Screen>
  );
}

/** Remounts `children` on request. The app data lives above it and survives the error. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
