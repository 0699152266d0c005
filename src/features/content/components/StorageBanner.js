import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { retryStorage, selectAreRecordsLoaded, selectHasWriteFailed } from '../storageSlice';

/** Shown for as long as the attendee's records cannot be read or written. */
export function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const hasWriteFailed = useSelector(selectHasWriteFailed);

  if (areRecordsLoaded && !hasWriteFailed) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="content-save-alert-outline"
      text={areRecordsLoaded ? t('content.writeFailed') : t('content.readFailed')}
      actionLabel={t('common.tryAgain')}
      onPress={() => dispatch(retryStorage())}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
