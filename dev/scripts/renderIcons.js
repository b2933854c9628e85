// Renders assets/logo.svg to the app icon and to the transparent logo of the splash screen and adaptive icon.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { palette } from '../../constants/palette.js';
import { getLaunchOptions } from '../../test/support/browserOptions.js';

const svg = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

await page.setContent(`<body style="margin:0;overflow:hidden">${svg}</body>`);
await page.screenshot({ path: 'assets/logo.png', omitBackground: true });

await page.addStyleTag({ content: `body { background: ${palette.green[900]} } svg { scale: 1.35 }` });
await page.screenshot({ path: 'assets/icon.png' });

await browser.close();
