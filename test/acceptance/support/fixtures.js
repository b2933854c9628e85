import { test as baseTest, expect } from '@playwright/test';
import { connectDemoBackend } from '../../../dev/demo/backend.js';

// The browser logs a refused callable and a dropped connection as errors.
const NETWORK_ERROR_PATTERN =
  /Failed to load resource|Could not reach Cloud Firestore backend|WebSocket connection/;

export const test = baseTest.extend({
  /** The real handlers, on the project that the app uses. */
  backend: connectDemoBackend(),

  /**
   * `openApp(userId, path?, options?)` opens the app on a new device, signed in unless `userId` is null.
   * `options.systemTime` sets the device's clock, and the other options go to the browser context.
   * The test fails if any of its pages logs an error.
   */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const errorMessages = [];

    await provideFixture(async (userId, path = '/', { systemTime, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => errorMessages.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
          errorMessages.push(message.text());
      });
      // A clock that is installed into a running page reports 1970 until its time is set.
      if (systemTime) await context.clock.install({ time: systemTime });
      const page = await context.newPage();
      const separator = path.includes('?') ? '&' : '?';
      await page.goto(userId ? `${path}${separator}signInAs=${userId}` : path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
