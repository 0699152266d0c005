import { useScrollToTop } from '@react-navigation/native';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { NoticeBanner } from '../../content/components/NoticeBanner';
import { TabScreen } from '../../content/components/TabScreen';
import { selectContent } from '../../content/contentSlice';
import { useDateFormat } from '../../content/useDateFormat';
import { InviteButton } from '../components/InviteButton';
import { SafetyShortcuts } from '../components/SafetyShortcuts';
import { SectionContent } from '../components/SectionContent';
import { formatDayRange } from '../festivalTexts';
import { getSectionIcon, selectArticleSections, selectContactSections } from '../infoSections';

export function InfoScreen({ navigation }) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { days, festival } = useSelector(selectContent);
  const articleSections = useSelector(selectArticleSections);
  const contactSections = useSelector(selectContactSections);
  const subtitle = [formatDayRange(days, dateFormat), festival.venue].filter(Boolean).join(' · ');
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const settingsButton = (
    <IconButton
      icon="cog"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Info')} subtitle={subtitle} actions={settingsButton}>
      <ScrollContent ref={scrollViewRef}>
        <SafetyShortcuts />
        <NoticeBanner />
        {articleSections.length > 0 && (
          <>
            <SectionHeading title={t('info.articles')} />
            <ListGroup>
              {articleSections.map(section => (
                <ListRow
                  key={section.id}
                  leading={<IconTile icon={getSectionIcon(section)} />}
                  title={section.title}
                  subtitle={section.summary}
                  onPress={() => navigation.navigate('InfoSection', { sectionId: section.id })}
                />
              ))}
            </ListGroup>
          </>
        )}
        {contactSections.map(section => (
          <Fragment key={section.id}>
            <SectionHeading
              title={contactSections.length === 1 ? t('info.contacts') : section.title}
            />
            <SectionContent section={section} />
          </Fragment>
        ))}
        {articleSections.length + contactSections.length === 0 && (
          <EmptyState
            icon="information-outline"
            title={t('info.unpublished.title')}
            help={t('info.unpublished.help')}
          />
        )}
        <InviteButton />
      </ScrollContent>
    </TabScreen>
  );
}
