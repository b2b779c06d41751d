import { SEARCH_PROMPT } from '../../src/constants/search.js';

// A name is matched exactly if it is a string, and as a pattern if it is a RegExp.

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function openTab(page, name) {
  return pressControl(page, 'tab', name);
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Searches from Today and opens the first result whose label matches resultName. */
export async function openSearchResult(page, query, resultName) {
  await pressButton(page, 'Search');
  await fillField(page, SEARCH_PROMPT, query);
  await pressButton(page, resultName);
}

/** Scrolls whatever is under the middle of the screen. */
export async function scrollPage(page, distance) {
  const { width, height } = page.viewportSize();
  await page.waitForTimeout(500);
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(300);
}
