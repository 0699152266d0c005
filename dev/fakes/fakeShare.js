export function createFakeShare() {
  const sharedItems = [];
  const recordItem = async item => {
    sharedItems.push(item);
  };

  return { sharedItems, shareText: recordItem, shareFile: recordItem };
}
