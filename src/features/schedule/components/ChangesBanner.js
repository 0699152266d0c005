import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectUnseenChanges } from '../../stars/starSelectors';

export function ChangesBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(state => selectUnseenChanges(state).length);

  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon="swap-horizontal"
        text={t('schedule.changes.banner', { count })}
        onPress={() => navigation.navigate('Changes')}
        style={style}
      />
    )
  );
}
