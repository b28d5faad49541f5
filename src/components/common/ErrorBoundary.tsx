import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { createThemedStyles } from '../../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorPage({ onRestart }: { onRestart(): void }) {
  const styles = useStyles();
  const { t } = useTranslation('shell');
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon="lifebuoy" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  /** Replaces the default page, which needs the language and theme providers above it. */
  renderFallback?(error: unknown): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  error?: unknown;
}

/** Catches a render error. Its button mounts the children again, from their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown) {
    return { hasError: true, error };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    const { children, renderFallback } = this.props;
    if (!this.state.hasError) return children;
    if (renderFallback) return renderFallback(this.state.error);
    return <ErrorPage onRestart={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(colors => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
