import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Logo } from '../../../components/Logo';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useServices } from '../../../components/ServicesProvider';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { ContentSettings } from '../components/ContentSettings';
import { DisplaySettings } from '../components/DisplaySettings';
import { PrivacySettings } from '../components/PrivacySettings';
import { RemindersSetting } from '../components/RemindersSetting';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent hasBottomInset style={styles.content}>
        <RemindersSetting />
        <SectionHeading title={t('settings.headings.display')} />
        <DisplaySettings />
        <SectionHeading title={t('settings.headings.content')} />
        <ContentSettings />
        <SectionHeading title={t('settings.headings.privacy')} />
        <PrivacySettings />
        <View style={styles.about}>
          <Logo size={40} />
          <AppText variant="detail" color="textSecondary" align="center">
            {t('settings.appVersion', { version: deviceInfo.getAppVersion() })}
          </AppText>
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  about: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
});
