import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { selectPoints } from '../gameSelectors';
import { ButtonRow } from '../../../components/ButtonRow';

export function PointsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const { available, earned, spent } = useSelector(selectPoints);

  return (
    <Card isFeature isAccented style={styles.card}>
      <View accessible aria-label={t('game.availablePoints', { count: available })}>
        <AppText variant="overline" color="textSecondary" align="center">
          {t('game.pointsToSpend')}
        </AppText>
        <AppText variant="display" color={isDark ? 'accentText' : 'text'} align="center">
          {available}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary" align="center" style={styles.totals}>
        {t('game.totals', { earned, spent })}
      </AppText>
      <ButtonRow>
        <Button
          icon="qrcode-scan"
          label={t('game.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
        <Button
          variant="secondary"
          label={t('game.claims.title')}
          onPress={() => navigation.navigate('MyClaims')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  totals: { marginBottom: SPACING.md },
});
