import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { ScrollContent } from './ScrollContent';

/** The fallback of the app's error boundary. */
export function ErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Page>
      <ScrollContent hasBottomInset>
        <EmptyState
          icon="alert-outline"
          tone="warning"
          title={t('common.errorTitle')}
          help={t('common.errorHelp')}
          actionLabel={t('common.tryAgain')}
          onActionPress={() => resetErrorBoundary()}
        />
      </ScrollContent>
    </Page>
  );
}
