import { useSelector } from 'react-redux';
import { Page } from '../../../components/Page';
import { TabHeader } from '../../../components/TabHeader';
import { selectIsOffline } from '../contentSlice';
import { OfflineBadge } from './OfflineBadge';
import { SyncProgressLine } from './SyncProgressLine';

/** The page and header of a tab root. `actions` are IconButtons. */
export function TabScreen({ title, subtitle, actions, isHeaderHidden = false, children }) {
  const isOffline = useSelector(selectIsOffline);

  return (
    <Page>
      {!isHeaderHidden && (
        <TabHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          badge={isOffline && <OfflineBadge />}
        >
          <SyncProgressLine />
        </TabHeader>
      )}
      {children}
    </Page>
  );
}
