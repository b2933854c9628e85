/** Screens lower in the stack stay in the DOM, so text is matched only on the visible screen. */
export const getText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getSheet = (page) => page.getByRole('dialog');

export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export const navigateTo = (page, routeName, params) =>
  page.evaluate(
    (navigateArguments) => window.navigationRef.navigate(...navigateArguments),
    [routeName, params],
  );
