import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorScreen } from '../components/ErrorScreen';
import { Logo } from '../components/Logo';
import { Page } from '../components/Page';
import {
  loadLocalState,
  startMinuteTimer,
  startSyncTriggers,
} from '../features/content/contentLifecycle';
import { selectSnapshot } from '../features/content/contentSlice';

/** Shows the logo until records and content are loaded, then starts the timers and `children`. */
export function LaunchGate({ children }) {
  const dispatch = useDispatch();
  const { showBoundary } = useErrorBoundary();
  const content = useSelector(state => selectSnapshot(state)?.content);
  const isLoaded = content !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      dispatch(loadLocalState()).catch(showBoundary);
      return undefined;
    }
    const stopFunctions = [dispatch(startMinuteTimer()), dispatch(startSyncTriggers())];
    return () => stopFunctions.forEach(stop => stop());
  }, [dispatch, isLoaded, showBoundary]);

  if (isLoaded) {
    // With its own boundary, sync outlives a crash of the screens and can deliver corrected content.
    return (
      <ErrorBoundary FallbackComponent={ErrorScreen} resetKeys={[content]}>
        {children}
      </ErrorBoundary>
    );
  }
  return (
    <Page style={styles.page}>
      <Logo size={120} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
});
