import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { IconTile } from '../../../components/IconTile';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useScanResultContent } from '../useScanResultContent';
import { ButtonRow } from '../../../components/ButtonRow';

export function ScanResultPanel({ result, onDone, onContinue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone, title, stationName, help } = useScanResultContent(result);
  const isSuccess = result.status === 'success';
  useAnnouncement([title, stationName, help].filter(Boolean).join('. '));

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconTile icon={icon} tone={tone} size={56} isRound />
        <AppText
          variant="title"
          role="heading"
          color={isSuccess ? 'accentText' : 'text'}
          align="center"
          style={[styles.title, isSuccess && styles.points]}
        >
          {title}
        </AppText>
        {stationName && (
          <AppText variant="heading" align="center" isCompact>
            {stationName}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" align="center">
          {help}
        </AppText>
      </ScrollView>
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label={t('common.done')} onPress={onDone} />
          <Button
            label={
              result.status === 'saveFailed' ? t('common.tryAgain') : t('game.scanner.scanAnother')
            }
            onPress={onContinue}
          />
        </ButtonRow>
      </Footer>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xs,
  },
  title: { marginTop: SPACING.xs },
  points: { fontSize: 40, lineHeight: 48, marginTop: 0 },
}));
