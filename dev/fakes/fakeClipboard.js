export function createFakeClipboard() {
  const clipboard = {
    text: '',
    copyText(text) {
      if (typeof text !== 'string') {
        throw new TypeError(`Parameter "text" must be a string, received ${typeof text}`);
      }
      clipboard.text = text;
    },
  };
  return clipboard;
}
