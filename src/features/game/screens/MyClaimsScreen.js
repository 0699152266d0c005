import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { ClaimCard } from '../components/ClaimCard';
import { selectClaims, selectPendingClaims } from '../gameSelectors';

export function MyClaimsScreen({ navigation }) {
  const { t } = useTranslation();
  const claims = useSelector(selectClaims);
  const pendingClaims = useSelector(selectPendingClaims);
  const finalClaims = claims.filter(claim => claim.state !== 'pending');

  const renderClaim = claim => (
    <ClaimCard
      key={claim.id}
      claim={claim}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
    />
  );

  return (
    <StackScreen title={t('game.claims.title')}>
      <ScrollContent hasBottomInset style={styles.content}>
        {claims.length === 0 && (
          <EmptyState
            icon="ticket-outline"
            title={t('game.claims.emptyTitle')}
            help={t('game.claims.emptyHelp')}
            actionLabel={t('game.claims.seePrizes')}
            onActionPress={() => navigation.navigate('Prizes')}
          />
        )}
        {pendingClaims.length > 0 && <SectionHeading title={t('game.claims.toCollect')} />}
        {pendingClaims.map(renderClaim)}
        {finalClaims.length > 0 && <SectionHeading title={t('game.claims.history')} />}
        {finalClaims.map(renderClaim)}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.sm } });
