import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { useServices } from '../../../components/ServicesProvider';

/** Explains why there is no camera picture: permission is denied, or the camera did not start. */
export function CameraProblem({ isDenied, onRetry }) {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <ScrollContent>
      {isDenied ? (
        <EmptyState
          icon="camera-off-outline"
          title={t('game.scanner.deniedTitle')}
          help={t('game.scanner.deniedHelp')}
          actionLabel={t('common.openSettings')}
          onActionPress={() => linking.openSettings()}
        />
      ) : (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t('game.scanner.failedTitle')}
          help={t('game.scanner.failedHelp')}
          actionLabel={t('common.tryAgain')}
          onActionPress={onRetry}
        />
      )}
    </ScrollContent>
  );
}
