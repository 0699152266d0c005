import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { IconTile } from '../../../components/IconTile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/Toast';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONTS } from '../../../theme/typography';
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

/** The warning comes first, so it is in view on a small screen and with large text. */
function ClearDataMessage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useSelector(selectPendingClaimCount);

  return (
    <>
      {count > 0 && (
        <Text style={[styles.warning, { color: colors.warning }]}>
          {`${t('settings.clear.pendingClaims', { count })}\n`}
        </Text>
      )}
      {t('settings.clear.message')}
    </>
  );
}

function ClearDataRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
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
        message={<ClearDataMessage />}
        confirmLabel={t('settings.clear.confirm')}
        onConfirm={clearData}
        onClose={() => setIsConfirming(false)}
      />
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
  warning: { fontFamily: FONTS.bold },
});
