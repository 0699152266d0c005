import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { cancelClaim } from '../claimThunks';
import { ErrorMessage } from './ErrorMessage';

export function CancelClaimDialog({ claim, isVisible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [errorText, setErrorText] = useState(null);

  async function confirmCancellation() {
    setErrorText(null);
    const { status } = await dispatch(cancelClaim(claim.id));
    if (status === 'saveFailed') {
      setErrorText(t('game.saveFailed'));
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      isDestructive
      icon="undo-variant"
      title={t('game.claim.cancelTitle')}
      message={t('game.claim.cancelMessage', { count: claim.cost })}
      confirmLabel={t('game.claim.cancelConfirm')}
      cancelLabel={t('game.claim.keep')}
      onConfirm={confirmCancellation}
      onClose={onClose}
      onHidden={() => setErrorText(null)}
    >
      <ErrorMessage text={errorText} />
    </Dialog>
  );
}
