import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { selectIsCategoryOnMap } from '../gameSelectors';

export function PrizeDeskRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnMap = useSelector(state => selectIsCategoryOnMap(state, 'prizeDesk'));
  const openMap = () =>
    navigation.popTo('Tabs', { screen: 'Map', params: { category: 'prizeDesk' } });

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="gift" />}
        title={t('game.claim.showAtDesk')}
        subtitle={
          isOnMap && (
            <AppText variant="label" color="accentText">
              {t('common.showOnMap')}
            </AppText>
          )
        }
        trailing={null}
        onPress={isOnMap ? openMap : undefined}
      />
    </Card>
  );
}
