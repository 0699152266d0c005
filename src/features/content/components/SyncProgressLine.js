import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ProgressBar } from '../../../components/ProgressBar';
import { selectSyncProgress } from '../contentSlice';

export function SyncProgressLine() {
  const { t } = useTranslation();
  const progress = useSelector(selectSyncProgress);

  return (
    progress !== null && (
      <ProgressBar
        progress={progress}
        height={2}
        label={t('content.updating')}
        style={styles.line}
      />
    )
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, bottom: 2 },
});
