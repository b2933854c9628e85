import { getLocalPorts } from '../../emulator/environment.js';

const { auth, firestore, functions } = getLocalPorts();

const isBackendUrl = (url) => [auth, firestore, functions].includes(Number(url.port));

export const failBackendRequests = (page) => page.context().route(isBackendUrl, (route) => route.abort());

export const hangBackendRequests = (page) => page.context().route(isBackendUrl, () => {});

/** Waits until the persisted cache contains `text`. Its writes are throttled. */
export const waitUntilCached = (page, text) =>
  page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('queryCache') && value.includes(expectedText),
      ),
    text,
  );

/** Closes the app and launches it again on the same device. Returns the new page. */
export async function relaunchApp(page) {
  const context = page.context();
  await page.close();
  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');
  return relaunchedPage;
}
