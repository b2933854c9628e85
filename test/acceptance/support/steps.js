import { expect } from '@playwright/test';
import { getButton } from './locators.js';

export async function requestCode(page, typedEmail) {
  await page.getByLabel('E-mail address').fill(typedEmail);
  await getButton(page, 'E-mail me a code').click();
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
}

export const typeCode = (page, code) => page.getByLabel('Sign-in code').pressSequentially(code);

/** Types `keys` into Result entry, which advances from cell to cell: '6463' is 6–4 6–3. */
export async function typeScore(page, keys) {
  await expect(page.getByLabel(/^Set 1 games/).first()).toBeFocused();
  await page.keyboard.type(keys);
}
