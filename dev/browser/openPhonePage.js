const TIMEOUT_MS = 40_000;

/**
 * Opens the preview as a fresh install in a phone-sized window. `query` holds the page's parameters;
 * `beforeLoad(page)` runs before navigation; other options are Playwright context options.
 */
export async function openPhonePage(browser, url, { query, beforeLoad, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...contextOptions,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(`${url}?${new URLSearchParams(query)}`);
  return page;
}
