import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { ListGroup } from '../../../components/ListRow';
import { useServices } from '../../../components/ServicesProvider';
import { useToast } from '../../../components/Toast';
import { ContactRow } from './ContactRow';
import { MarkdownBody } from './MarkdownBody';

function CopyLinkDialog({ link, isVisible, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyLink() {
    clipboard.copyText(link.text);
    onClose();
    showToast(t('info.copy.done'));
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon="content-copy"
      title={t(`info.copy.titles.${link.kind}`)}
      message={t(`info.copy.messages.${link.kind}`)}
      confirmLabel={t('info.copy.action')}
      onConfirm={copyLink}
      onClose={onClose}
    >
      <AppText variant="subheading" align="center" selectable>
        {link.text}
      </AppText>
    </Dialog>
  );
}

/** The body and contacts of an info section. A link that no app opens is offered for copying. */
export function SectionContent({ section: { body, contacts } }) {
  const { linking } = useServices();
  // The link outlives `isDialogVisible`, so the dialog keeps its text while it fades out.
  const [failedLink, setFailedLink] = useState(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const openLink = useCallback(
    link =>
      linking.openUrl(link.url).catch(() => {
        setFailedLink(link);
        setIsDialogVisible(true);
      }),
    [linking],
  );

  return (
    <>
      {body ? <MarkdownBody markdown={body} onLinkPress={openLink} /> : null}
      {contacts?.length > 0 && (
        <ListGroup>
          {contacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} onLinkPress={openLink} />
          ))}
        </ListGroup>
      )}
      {failedLink && (
        <CopyLinkDialog
          link={failedLink}
          isVisible={isDialogVisible}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
