import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectNowMs } from '../clockSlice';
import { selectFestival } from '../contentSlice';
import { noticeDismissed, selectDevice } from '../deviceSlice';

function selectVisibleNoticeText(state) {
  const { notice } = selectFestival(state);
  const isExpired = notice?.expiresAt && Date.parse(notice.expiresAt) <= selectNowMs(state);
  const isDismissed = notice?.text === selectDevice(state).dismissedNoticeText;
  return notice && !isExpired && !isDismissed ? notice.text : null;
}

/** The organiser's notice, until it expires or the attendee dismisses its text. */
export function NoticeBanner({ style }) {
  const dispatch = useDispatch();
  const text = useSelector(selectVisibleNoticeText);

  return (
    text && (
      <Banner
        tone="info"
        icon="bullhorn-outline"
        text={text}
        onDismiss={() => dispatch(noticeDismissed(text))}
        style={style}
      />
    )
  );
}
