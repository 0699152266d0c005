import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { selectContent } from '../../content/contentSlice';
import { claimPrize } from '../claimThunks';
import { getPrizeIcon } from '../prizeIcon';
import { ErrorMessage } from './ErrorMessage';

/** Opens on mount. Once hidden it calls `onFinished` with the new claim's id, or with null. */
export function ClaimPrizeDialog({ initialPrize, onFinished }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isVisible, setIsVisible] = useState(true);
  const [errorText, setErrorText] = useState(null);
  const claimId = useRef(null);
  // A sync can change the cost, or remove the prize, while the dialog is open.
  const prize = useSelector(
    state => selectContent(state).prizes.find(({ id }) => id === initialPrize.id) ?? initialPrize,
  );

  async function confirmClaim() {
    setErrorText(null);
    const result = await dispatch(claimPrize(prize.id));
    if (result.status === 'claimed') {
      claimId.current = result.claimId;
      setIsVisible(false);
    } else {
      setErrorText(
        result.status === 'saveFailed' ? t('game.saveFailed') : t('game.prizes.unavailable'),
      );
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon={getPrizeIcon(prize.icon)}
      title={t('game.prizes.confirmTitle', { prize: prize.name })}
      message={t('game.prizes.confirmMessage', { count: prize.cost })}
      confirmLabel={t('game.prizes.confirm')}
      cancelLabel={t('common.notNow')}
      onConfirm={confirmClaim}
      onClose={() => setIsVisible(false)}
      onHidden={() => onFinished(claimId.current)}
    >
      <ErrorMessage text={errorText} />
    </Dialog>
  );
}
