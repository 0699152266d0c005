import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { selectIsCategoryOnMap } from '../../content/contentSlice';

export function PrizeDeskRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnMap = useSelector(state => selectIsCategoryOnMap(state, 'prizeDesk'));
  const openMap = () =>
    navigation.popTo('Tabs', { screen: 'Map', params: { category: 'prizeDesk' } });

  return (
    isOnMap && (
      <Card>
        <ListRow
          leading={<IconTile icon="gift" />}
          title={t('game.claim.prizeDesk')}
          subtitle={t('common.showOnMap')}
          onPress={openMap}
        />
      </Card>
    )
  );
}
