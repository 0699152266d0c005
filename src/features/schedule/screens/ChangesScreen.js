import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { selectUnseenChanges } from '../../stars/starSelectors';
import { markChangesSeen } from '../../stars/starsSlice';
import { ChangeCard } from '../components/ChangeCard';

export function ChangesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  // Read once: opening the screen marks these as seen, and a later change raises the banner again.
  const [changes] = useState(() => selectUnseenChanges(store.getState()));

  useEffect(() => {
    dispatch(markChangesSeen(changes));
  }, [changes, dispatch]);

  return (
    <StackScreen title={t('schedule.changes.title')}>
      <ScrollContent hasBottomInset style={styles.content}>
        <AppText color="textSecondary">{t('schedule.changes.help')}</AppText>
        {changes.map(change => (
          <ChangeCard
            key={change.eventId}
            change={change}
            onPress={() => navigation.navigate('EventDetail', { eventId: change.eventId })}
          />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.lg } });
