import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesProvider';
import { useToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectFestival } from '../../content/contentSlice';
import { createInviteMessage } from '../festivalTexts';

export function InviteButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { share } = useServices();
  const showToast = useToast();
  const festival = useSelector(selectFestival);

  const shareInvitation = () =>
    share
      .shareText({ title: festival.name, message: createInviteMessage(festival, t) })
      .catch(() => showToast(t('info.invite.failed')));

  return (
    <Touchable aria-label={t('info.invite.title')} onPress={shareInvitation} style={styles.button}>
      <Icon name="account-multiple-plus" size={34} color="onAccent" />
      <View style={styles.texts}>
        <AppText variant="heading" color="onAccent" isCompact>
          {t('info.invite.title')}
        </AppText>
        <AppText variant="detail" color="onAccent" isCompact>
          {t('info.invite.help')}
        </AppText>
      </View>
      <Icon name="share-variant" size={22} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginTop: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.feature,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
