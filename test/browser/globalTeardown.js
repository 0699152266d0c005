export default function stopSharedPreview() {
  globalThis.preview.stop();
}
