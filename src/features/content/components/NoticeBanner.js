import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { selectNowMs } from '../clockSlice';
import { selectFestival } from '../contentSlice';
import { noticeDismissed, selectDevice } from '../deviceSlice';

function selectVisibleNoticeText(state) {
  const { notice } = selectFestival(state);
  const isExpired = notice?.expiresAt && Date.parse(notice.expiresAt) <= selectNowMs(state);
  const isDismissed = notice?.text === selectDevice(state).dismissedNoticeText;
  return notice && !isExpired && !isDismissed ? notice.text : null;
}

/** The organiser's notice, until it expires or is dismissed. A tap shows its full text. */
export function NoticeBanner({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const text = useSelector(selectVisibleNoticeText);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {text && (
        <Banner
          tone="info"
          icon="bullhorn-outline"
          text={text}
          numberOfLines={2}
          onPress={() => setIsSheetVisible(true)}
          onDismiss={() => dispatch(noticeDismissed(text))}
          style={style}
        />
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={t('content.notice')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText selectable>{text ?? t('content.noticeEnded')}</AppText>
      </Sheet>
    </>
  );
}
