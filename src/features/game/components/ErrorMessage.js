import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** An announced error inside a sheet or dialog, which would cover a toast. Empty without `text`. */
export function ErrorMessage({ text }) {
  useAnnouncement(text);
  return text ? <Banner tone="error" icon="alert-circle-outline" text={text} /> : null;
}
