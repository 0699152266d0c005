const LINK_KINDS = { https: 'web', mailto: 'email', tel: 'phone' };
const ALLOWED_URL_PATTERN = /^(https(?=:\/\/)|mailto|tel):(.+)$/i;

function decodeAddress(address) {
  try {
    return decodeURIComponent(address);
  } catch {
    return address;
  }
}

/**
 * Returns `{kind, url, text}` for an https, mailto or tel URL, otherwise null. `kind` is 'web',
 * 'email' or 'phone', and `text` is what the attendee can copy when no app opens `url`.
 */
export function parseLink(href) {
  const match = ALLOWED_URL_PATTERN.exec(href);
  if (!match) {
    return null;
  }
  const scheme = match[1].toLowerCase();
  const url = `${scheme}:${match[2]}`;
  const text = scheme === 'https' ? url : decodeAddress(match[2].split('?')[0]);
  return { kind: LINK_KINDS[scheme], url, text };
}

export function createPhoneLink(phone) {
  // The "(0)" of "+44 (0)20 …" is dialled only without the country code.
  const number = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[\s()./–-]/g, '');
  const url = `tel:${encodeURIComponent(number).replace('%2B', '+')}`;
  return { kind: 'phone', url, text: phone };
}

export function createEmailLink(email) {
  const url = `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}`;
  return { kind: 'email', url, text: email };
}
