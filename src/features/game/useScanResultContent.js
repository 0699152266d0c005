import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAvailablePoints, selectPrizeOffers } from './gameSelectors';
import { findSuggestedOffer } from './prizeOffers';
import { useMomentFormat } from './useMomentFormat';

function describeBalance(t, availablePoints, offer) {
  const balance = t('game.results.balance', { count: availablePoints });
  if (!offer) {
    return balance;
  }
  const prize = offer.prize.name;
  return offer.status === 'claimable'
    ? t('game.results.enoughFor', { balance, prize })
    : t('game.results.missingFor', { balance, prize, count: offer.missingPoints });
}

/** Returns the `{icon, tone, title, stationName, help}` that present a scan `result`. */
export function useScanResultContent(result) {
  const { t } = useTranslation();
  const formatMoment = useMomentFormat();
  const availablePoints = useSelector(selectAvailablePoints);
  const offers = useSelector(selectPrizeOffers);

  switch (result.status) {
    case 'success':
      return {
        icon: 'check-bold',
        tone: 'success',
        title: `+${t('game.points', { count: result.scan.points })}`,
        stationName: result.scan.stationName,
        help: describeBalance(t, availablePoints, findSuggestedOffer(offers)),
      };
    case 'alreadyScanned':
      return {
        icon: 'check-all',
        tone: 'info',
        title: t('game.results.alreadyScanned'),
        stationName: result.scan.stationName,
        help: t('game.results.alreadyScannedHelp', {
          moment: formatMoment(Date.parse(result.scan.scannedAt)),
        }),
      };
    case 'inactive':
      return {
        icon: 'clock-outline',
        tone: 'warning',
        title: t('game.results.inactive'),
        stationName: result.stationName,
        help: t(`game.results.inactiveHelp.${result.activity.status}`, {
          moment: formatMoment(result.activity.timeMs),
        }),
      };
    case 'invalidCode':
      return {
        icon: 'qrcode-remove',
        tone: 'error',
        title: t('game.results.invalidCode'),
        help: t('game.results.invalidCodeHelp'),
      };
    default:
      return {
        icon: 'content-save-alert-outline',
        tone: 'error',
        title: t('game.results.saveFailed'),
        help: t('game.results.saveFailedHelp'),
      };
  }
}
