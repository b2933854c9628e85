// Captures docs/screenshots.png from the demo club. `npm run dev` must be running.
import { chromium } from '@playwright/test';
import { getLocalPorts } from '../../test/emulator/environment.js';
import { getLaunchOptions, PHONE_VIEWPORT } from '../../test/support/browserOptions.js';

// Each screen's address, and a text that appears once it has loaded.
const SCREENS = [
  ['/Tabs/Home?', 'You lead'],
  ['/Tabs/Rankings?', 'Challenge'],
  ['/Tabs/Book?', 'Free'],
  ['/GuideArticle?articleId=legal-serve&', 'In short'],
];

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({ viewport: PHONE_VIEWPORT });

const imageTags = [];
for (const [path, loadedText] of SCREENS) {
  await page.goto(`http://localhost:${getLocalPorts().app}${path}signInAs=maya`);
  await page.getByText(loadedText).first().waitFor();
  const base64 = (await page.screenshot()).toString('base64');
  imageTags.push(`<img style="border-radius:28px" src="data:image/png;base64,${base64}">`);
}

await page.goto('about:blank');
await page.setContent(`<main style="display:inline-flex;gap:20px">${imageTags.join('')}</main>`);
await page.locator('main').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
await browser.close();
