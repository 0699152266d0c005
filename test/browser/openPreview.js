import { launchChromium } from '../../dev/browser/launchChromium';
import { openPhonePage } from '../../dev/browser/openPhonePage';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
afterAll(() => browser.close());

/** Takes the options of `openPhonePage`. All browser tests share one preview server. */
export function openPreview(options) {
  return openPhonePage(browser, process.env.PREVIEW_URL, options);
}
