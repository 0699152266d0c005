import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Page } from '../../../components/Page';
import { StackHeader } from '../../../components/StackHeader';
import { selectIsOffline } from '../contentSlice';
import { OfflineBadge } from './OfflineBadge';

/** The page and header of a pushed screen. The content handles the bottom safe area. */
export function StackScreen({ title, action, children }) {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);

  return (
    <Page>
      <StackHeader
        title={title}
        action={action}
        badge={isOffline && <OfflineBadge />}
        onBack={() => navigation.goBack()}
      />
      {children}
    </Page>
  );
}
