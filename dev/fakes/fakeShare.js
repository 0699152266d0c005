/** Records what was shared. Set `error` to make the next calls reject with it. */
export function createFakeShare() {
  const share = { error: null, sharedItems: [], shareText: recordItem, shareFile: recordItem };

  async function recordItem(item) {
    if (share.error) {
      throw share.error;
    }
    share.sharedItems.push(item);
  }

  return share;
}
