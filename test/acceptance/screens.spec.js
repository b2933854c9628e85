import { AxeBuilder } from '@axe-core/playwright';
import { resolveScreenCases, SCREEN_CASES } from '../support/screenCases.js';
import { expect, test } from './support/fixtures.js';
import { getText } from './support/locators.js';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const RAW_VALUE_PATTERN = /[\da-f]{8}-[\da-f]{4}-|\b(undefined|null|NaN)\b|\[object/;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

test.describe.configure({ mode: 'parallel' });

for (const userId of new Set(SCREEN_CASES.map((screenCase) => screenCase.userId))) {
  test(`every screen of ${userId ?? 'a signed-out user'} loads 320 wide, shows no raw value and passes axe`, async ({
    backend,
    openApp,
  }) => {
    const screenCases = (await resolveScreenCases(backend)).filter(
      (screenCase) => screenCase.userId === userId,
    );
    const page = await openApp(userId, '/', { viewport: NARROW_VIEWPORT });
    await expect(page.getByRole('heading').first()).toBeVisible();

    for (const { route, params, textPattern } of screenCases) {
      const label = `${route} ${JSON.stringify(params ?? {})}`;
      await page.evaluate((state) => window.navigationRef.resetRoot(state), {
        routes: [{ name: route, params }],
      });
      await expect(getText(page, new RegExp(textPattern)).first(), label).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' }), label).toHaveCount(0);
      await expect.soft(getText(page, RAW_VALUE_PATTERN), label).toHaveCount(0);
      expect.soft(await listSeriousViolations(page), label).toEqual([]);
    }
  });
}
