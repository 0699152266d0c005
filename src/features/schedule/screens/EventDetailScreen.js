import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Footer } from '../../../components/Footer';
import { Page } from '../../../components/Page';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { OfflineBadge } from '../../content/components/OfflineBadge';
import { StackScreen } from '../../content/components/StackScreen';
import { selectContent, selectEvent } from '../../content/contentSlice';
import { ReminderPicker } from '../../reminders/components/ReminderPicker';
import { selectStar } from '../../stars/starsSlice';
import { EventArtwork } from '../components/EventArtwork';
import { EventSummaryCard } from '../components/EventSummaryCard';
import { StarButton } from '../components/StarButton';
import { StatusBarScrim } from '../components/StatusBarScrim';

const ARTWORK_HEIGHT_RATIO = 0.37;
const CARD_OVERLAP = 56;

function RemovedEvent({ eventId, onBack }) {
  const { t } = useTranslation();
  const title = useSelector(state => selectStar(state, eventId)?.title);

  return (
    <StackScreen title={title}>
      <ScrollContent hasBottomInset>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('schedule.removed.title')}
          help={t('schedule.removed.help')}
          actionLabel={t('schedule.removed.action')}
          onActionPress={onBack}
        />
      </ScrollContent>
    </StackScreen>
  );
}

function EventDetail({ event, navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isStarred = useSelector(state => Boolean(selectStar(state, event.id)));
  const { stagesById, placesById, siteMap } = useSelector(selectContent);
  const { placeId } = stagesById.get(event.stageId);
  const isOnMap = siteMap !== null && placesById.has(placeId);

  return (
    <Page>
      <StackHeader
        isOverlay
        badge={<OfflineBadge />}
        action={<StarButton event={event} isStarred={isStarred} variant="overlay" />}
        onBack={() => navigation.goBack()}
      />
      <ScrollView contentContainerStyle={{ paddingBottom: SPACING.lg + (isOnMap ? 0 : bottom) }}>
        <EventArtwork
          event={event}
          style={[styles.artwork, { height: height * ARTWORK_HEIGHT_RATIO }]}
        />
        <View style={styles.body}>
          <EventSummaryCard event={event} />
          <ReminderPicker event={event} />
          {event.description !== '' && (
            <AppText color="textSecondary" selectable style={styles.description}>
              {event.description}
            </AppText>
          )}
        </View>
      </ScrollView>
      <StatusBarScrim />
      {isOnMap && (
        <Footer>
          <Button
            icon="map-marker-radius"
            label={t('common.showOnMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { placeId } })}
          />
        </Footer>
      )}
    </Page>
  );
}

export function EventDetailScreen({ navigation, route }) {
  const { eventId } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));

  return event ? (
    <EventDetail event={event} navigation={navigation} />
  ) : (
    <RemovedEvent
      eventId={eventId}
      onBack={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  body: { marginTop: -CARD_OVERLAP, gap: SPACING.md, paddingHorizontal: GUTTER },
  description: { marginTop: SPACING.xs },
});
