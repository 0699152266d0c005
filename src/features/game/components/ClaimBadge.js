import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  redeemed: { tone: 'success', icon: 'check-circle' },
  cancelled: { tone: 'error', icon: 'close-circle' },
};

export function ClaimBadge({ claim }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[claim.state]} label={t(`game.claim.states.${claim.state}`)} />;
}
