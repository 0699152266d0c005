import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Logo } from '../../../components/Logo';
import { Page } from '../../../components/Page';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../theme/metrics';
import { OfflineBadge } from '../components/OfflineBadge';
import { selectFestival, selectSyncProgress } from '../contentSlice';
import { firstLaunchCompleted } from '../deviceSlice';

export function SyncScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const festival = useSelector(selectFestival);
  const progress = useSelector(selectSyncProgress);
  const status = progress === null ? t('content.checking') : t('content.downloading');

  return (
    <Page style={{ paddingTop: top }}>
      <ScrollContent style={styles.content}>
        <Logo size={120} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading" align="center">
            {festival.name}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('content.syncHelp')}
          </AppText>
        </View>
        <View style={styles.progress}>
          <ProgressBar progress={progress ?? 0} label={status} />
          <AppText variant="label" color="textSecondary" align="center">
            {status}
          </AppText>
        </View>
        <OfflineBadge />
      </ScrollContent>
      <Footer>
        <Button
          variant="secondary"
          label={t('content.skip')}
          onPress={() => dispatch(firstLaunchCompleted())}
        />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  texts: { gap: SPACING.sm, maxWidth: 320 },
  progress: { gap: SPACING.md, width: '100%', maxWidth: 260 },
});
