import { useTranslation } from 'react-i18next';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { ScreenScrollView } from './ui/Screen';

/** The error boundary's fallback. Resetting remounts the navigator; the store and stored data are not touched. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <EmptyState icon="alert-circle-outline" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button icon="refresh" title={t('common.crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScreenScrollView>
  );
}
