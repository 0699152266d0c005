import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';

/** Explains why the pins have no plan under them. `planImage` is the result of `usePlanImage`. */
export function PlanBanner({ planImage: { problem, isRetrying, retry } }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Banner
        tone="warning"
        icon="image-off-outline"
        text={t(`map.planProblems.${problem}`)}
        actionLabel={isRetrying ? t('content.checking') : t('common.tryAgain')}
        onPress={retry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginVertical: SPACING.xs, borderRadius: RADII.button },
});
