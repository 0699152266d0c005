export function createFakeClipboard() {
  const clipboard = {
    text: '',
    copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
