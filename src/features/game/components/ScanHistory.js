import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { SPACING } from '../../../theme/metrics';
import { useDateFormat } from '../../content/useDateFormat';
import { selectScans } from '../gameSelectors';

const MAX_ROW_COUNT = 30;

/** The latest scan times, in which staff can see an implausibly fast run. */
export function ScanHistory() {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useDateFormat();
  const scans = useSelector(selectScans);

  if (scans.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('game.claim.scanTimes')} />
      <Card style={styles.card}>
        {scans.slice(0, MAX_ROW_COUNT).map(scan => (
          <View key={scan.stationId} accessible style={styles.row}>
            <AppText variant="detail" style={styles.name}>
              {scan.stationName}
            </AppText>
            <AppText variant="label" color="textSecondary" isCompact isTabular>
              {formatWeekdayTime(Date.parse(scan.scannedAt))}
            </AppText>
          </View>
        ))}
        {scans.length > MAX_ROW_COUNT && (
          <AppText variant="detail" color="textSecondary">
            {t('game.claim.earlierScans', { count: scans.length - MAX_ROW_COUNT })}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
