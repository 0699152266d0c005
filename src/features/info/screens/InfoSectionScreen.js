import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { SectionContent } from '../components/SectionContent';
import { getSectionIcon, selectInfoSection } from '../infoSections';

function SectionSummary({ section }) {
  return (
    <View style={styles.summary}>
      <IconTile icon={getSectionIcon(section)} tone="solid" size={48} />
      <AppText variant="heading" isCompact style={styles.summaryText}>
        {section.summary}
      </AppText>
    </View>
  );
}

export function InfoSectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  // A sync can remove the section while it is open.
  const section = useSelector(state => selectInfoSection(state, route.params.sectionId));
  const hasContent = Boolean(section?.body) || section?.contacts?.length > 0;

  return (
    <StackScreen title={section?.title ?? t('common.tabs.Info')}>
      <ScrollContent hasBottomInset style={styles.content}>
        {hasContent ? (
          <>
            {section.summary ? <SectionSummary section={section} /> : null}
            <SectionContent section={section} />
          </>
        ) : (
          <EmptyState
            icon="text-box-remove-outline"
            title={t('info.emptySection.title')}
            help={t('info.emptySection.help')}
            actionLabel={t('info.emptySection.action')}
            onActionPress={() => navigation.goBack()}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  summaryText: { flex: 1 },
});
