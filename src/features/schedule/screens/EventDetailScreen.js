import { useState } from 'react';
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
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { OfflineBadge } from '../../content/components/OfflineBadge';
import { StackScreen } from '../../content/components/StackScreen';
import { selectEvent, selectIsPlaceOnMap, selectStage } from '../../content/contentSlice';
import { ReminderPicker } from '../../reminders/components/ReminderPicker';
import { selectStar } from '../../stars/starsSlice';
import { EventArtwork } from '../components/EventArtwork';
import { EventSummaryCard } from '../components/EventSummaryCard';
import { StarButton } from '../components/StarButton';

const ARTWORK_HEIGHT_RATIO = 0.37;
const CARD_OVERLAP = 56;
const HEADER_HEIGHT = 60;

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
  const { top, bottom } = useSafeAreaInsets();
  const isStarred = useSelector(state => Boolean(selectStar(state, event.id)));
  const placeId = useSelector(state => selectStage(state, event.stageId)?.placeId);
  const isOnMap = useSelector(state => selectIsPlaceOnMap(state, placeId));
  const [isHeaderOnArtwork, setIsHeaderOnArtwork] = useState(true);
  const artworkHeight = height * ARTWORK_HEIGHT_RATIO;

  function updateHeader({ nativeEvent }) {
    const cardTop = artworkHeight - CARD_OVERLAP - nativeEvent.contentOffset.y;
    setIsHeaderOnArtwork(cardTop > top + HEADER_HEIGHT);
  }

  return (
    <Page>
      <StackHeader
        isOverlay={isHeaderOnArtwork}
        title={isHeaderOnArtwork ? undefined : event.title}
        badge={<OfflineBadge />}
        action={
          <StarButton
            event={event}
            isStarred={isStarred}
            variant={isHeaderOnArtwork ? 'overlay' : 'inset'}
          />
        }
        onBack={() => navigation.goBack()}
        style={styles.header}
      />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={updateHeader}
        contentContainerStyle={{ paddingBottom: SPACING.lg + (isOnMap ? 0 : bottom) }}
      >
        <EventArtwork event={event} style={[styles.artwork, { height: artworkHeight }]} />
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
      {isHeaderOnArtwork && <StatusBarScrim />}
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
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  artwork: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  body: { marginTop: -CARD_OVERLAP, gap: SPACING.md, paddingHorizontal: GUTTER },
  description: { marginTop: SPACING.xs },
});
