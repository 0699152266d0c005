const FORMATTED_BODY = `Text with **bold**, *emphasis*, \`code\`, <b>HTML</b> and an
![image description](https://example.org/image.png). Write to office@example.org.

## Lockers

| Size | Day | Festival |
| --- | --- | --- |
| Small | 10 zł | 30 zł |
| Large | 20 zł | 60 zł |

> Keep your key on your wristband.

### Steps

1. Choose a locker
   - Small ones are on the left
2. Pay by card

---

    Locker 42`;

const openInfo = ({ openTab }) => openTab('Info');
const scrollTo = ({ page }, text) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());

const createSectionScene = (name, title, options) => ({
  name,
  async run(tools) {
    await openInfo(tools);
    await tools.press(title);
  },
  ...options,
});

const replaceBodies = body => ({
  feedEdits: { info: sections => sections.map(section => ({ ...section, body })) },
});

async function openSettings(tools) {
  await openInfo(tools);
  await tools.press(tools.t('settings.title'));
}

export const INFO_SCENES = [
  { name: 'info', run: openInfo },
  {
    name: 'info-offline-end',
    query: { offline: '' },
    async run(tools) {
      await openInfo(tools);
      await scrollTo(tools, tools.t('info.invite.title'));
    },
  },
  { name: 'info-unpublished', feedEdits: { info: () => null }, run: openInfo },
  {
    name: 'info-copy',
    async run(tools) {
      await openInfo(tools);
      await tools.page.evaluate(() => (window.services.linking.canOpenUrls = false));
      await tools.press(tools.t('info.call', { name: 'Festival office' }));
    },
  },
  createSectionScene('info-entry', /^Entry conditions/),
  createSectionScene('info-faq', /^FAQ/),
  createSectionScene('info-formatting', /^Rules/, replaceBodies(FORMATTED_BODY)),
  createSectionScene('info-empty-section', /^Rules/, replaceBodies('')),
  { name: 'settings', run: openSettings },
  {
    name: 'settings-end',
    async run(tools) {
      await openSettings(tools);
      await tools.press(tools.t('settings.content.check'));
      await scrollTo(tools, /^Stagehop \d/);
    },
  },
  {
    name: 'settings-clear',
    async run(tools) {
      await openSettings(tools);
      await tools.press(tools.t('settings.clear.action'));
    },
  },
];
