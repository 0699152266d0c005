import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { IconTile } from '../../../components/IconTile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/Toast';
import { SPACING } from '../../../theme/metrics';
import { selectPendingClaimCount } from '../../game/gameSlice';
import { clearAttendeeData } from '../clearAttendeeData';

function PrivacyStatement() {
  const { t } = useTranslation();
  const paragraphs = [t('settings.privacy.records'), t('settings.privacy.sensors')];
  if (Platform.OS === 'android') {
    paragraphs.push(t('settings.privacy.scannerDiagnostics'));
  }

  return (
    <>
      <ListRow leading={<IconTile icon="shield-check" />} title={t('settings.privacy.title')} />
      <View style={styles.statement}>
        {paragraphs.map(paragraph => (
          <AppText key={paragraph} variant="detail" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </>
  );
}

function ClearDataRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const pendingClaimCount = useSelector(selectPendingClaimCount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearData() {
    setIsConfirming(false);
    const isCleared = await dispatch(clearAttendeeData());
    showToast(isCleared ? t('settings.clear.done') : t('settings.clear.failed'));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="delete" tone="error" />}
        title={t('settings.clear.action')}
        titleColor="error"
        subtitle={t('settings.clear.help')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        icon="delete"
        title={t('settings.clear.title')}
        message={t('settings.clear.message')}
        confirmLabel={t('settings.clear.confirm')}
        onConfirm={clearData}
        onClose={() => setIsConfirming(false)}
      >
        {pendingClaimCount > 0 && (
          <Banner
            tone="warning"
            icon="gift-outline"
            text={t('settings.clear.pendingClaims', { count: pendingClaimCount })}
          />
        )}
      </Dialog>
    </>
  );
}

export function PrivacySettings() {
  return (
    <ListGroup>
      <PrivacyStatement />
      <ClearDataRow />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: 14 },
});
