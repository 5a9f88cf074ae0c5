import type { Locator, Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A field of the editor, such as "Bench Press set 1 weight". */
export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Adds exercises to the open editor by their full names. */
export async function addExercises(page: Page, ...names: string[]): Promise<void> {
  await button(page, 'Add exercise').click();
  for (const name of names) {
    await page.getByLabel('Search exercises', { exact: true }).fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: /^Add \d+ exercises?$/ }).click();
  await field(page, `${names[0]} set 1 weight`).waitFor();
}

/** Types into the dock, and completes the set. */
export async function completeSet(page: Page, weight: string, reps: string): Promise<void> {
  await field(page, 'Weight').fill(weight);
  await field(page, 'Reps').fill(reps);
  await button(page, 'Complete set').click();
}
