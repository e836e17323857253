import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../shared/components';
import { LaunchFrame } from './LaunchFrame';

function CrashView({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <LaunchFrame>
      <MessageView
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      />
    </LaunchFrame>
  );
}

interface CrashBoundaryProps {
  onError(error: Error): void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
