import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const strongExport = [
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps',
  '2026-05-04 18:00:00,Upper,50m,Bench Press (Barbell),1,77.5,6',
  '2026-05-04 18:00:00,Upper,50m,House Row,1,60,10',
  '2026-05-04 18:00:00,Upper,50m,Plank,1,0,0',
].join('\n');

async function chooseStrongExport(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(strongExport) });

  await page.getByText('Kilograms').click();
}

test('an imported file gives last time’s numbers, and can be exported and undone', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await page.getByRole('button', { name: /^Import from/ }).click();
  await chooseStrongExport(page);
  await expect(page.getByText('Line 4')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /House Row/ }).click();
  await page.getByRole('searchbox').fill('barbell row');
  await page.getByText('Barbell Row', { exact: true }).click();
  await expect(page.getByRole('button', { name: /Barbell Row.*House Row/ })).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 workout' }).click();
  await page.getByRole('button', { name: 'Go to your log' }).click();

  await page.getByRole('button', { name: 'Beat last time' }).click();
  await expect(page.getByRole('button', { name: 'Complete set' })).toBeVisible();
  await expect(page.getByText('77.5 × 6', { exact: true }).filter({ visible: true })).toBeVisible();

  await page.goto('/export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFworkout_id,.*\r\n.*Bench Press.*77\.5,6.*\r\n.*Barbell Row.*\r\n$/);

  await page.goto('/import');
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('Your imports')).toBeHidden();
  await page.goto('/history');
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('an import that is undone at once is no longer announced', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp(), '/import');
  await chooseStrongExport(page);
  await page.getByRole('button', { name: 'Import 1 workout' }).click();
  await expect(page.getByText('Imported 1 workout')).toBeVisible();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('Imported 1 workout')).toBeHidden();
});
