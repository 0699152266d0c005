import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { CancelClaimDialog } from '../components/CancelClaimDialog';
import { ClaimTicket } from '../components/ClaimTicket';
import { HandoverFooter } from '../components/HandoverFooter';
import { PrizeDeskRow } from '../components/PrizeDeskRow';
import { ScanHistory } from '../components/ScanHistory';
import { StaffPinSheet } from '../components/StaffPinSheet';
import { selectClaim } from '../gameSlice';
import { useAnnouncement } from '../../../components/useAnnouncement';

export function ClaimScreen({ route }) {
  const { t } = useTranslation();
  const claim = useSelector(state => selectClaim(state, route.params.claimId));
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  useAnnouncement(claim && t(`game.claim.states.${claim.state}`));

  // A sync can switch to another edition while this screen is open.
  if (!claim) {
    return (
      <StackScreen title={t('game.claim.title')}>
        <ScrollContent hasBottomInset>
          <EmptyState
            icon="ticket-outline"
            title={t('game.claim.missingTitle')}
            help={t('game.claim.missingHelp')}
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  const isPending = claim.state === 'pending';
  return (
    <StackScreen title={t('game.claim.title')}>
      {/* The key scrolls back to the ticket when the state changes. */}
      <ScrollContent key={claim.state} hasBottomInset={!isPending} style={styles.content}>
        <ClaimTicket claim={claim} />
        {isPending && (
          <>
            <PrizeDeskRow />
            <Button
              variant="destructiveText"
              label={t('game.claim.cancel')}
              onPress={() => setOpenModal('cancel')}
            />
          </>
        )}
        {claim.state !== 'cancelled' && <ScanHistory />}
      </ScrollContent>
      {isPending && <HandoverFooter onPress={() => setOpenModal('pin')} />}
      <CancelClaimDialog claim={claim} isVisible={openModal === 'cancel'} onClose={closeModal} />
      <StaffPinSheet claim={claim} isVisible={openModal === 'pin'} onClose={closeModal} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.lg } });
