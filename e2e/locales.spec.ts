import { workoutApi } from '@social-gym/domain/history';

import { expect, test } from './support/fixtures';
import { addExercises, button, completeSet, field } from './support/workout';

for (const locale of ['en-US', 'fr-FR']) {
  test(`in ${locale}, a comma and a dot are both the decimal point`, async ({
    server,
    openApp,
  }) => {
    const lifter = await server.signUp();
    const page = await openApp(lifter, '/', { locale });
    await button(page, 'Start empty workout').click();
    await addExercises(page, 'Bench Press');
    await completeSet(page, '65,5', '5');
    await field(page, 'Weight').fill('1,2,3');
    await expect(page.getByText('Weight must be 0–500 kg.').first()).toBeVisible();
    await expect(button(page, 'Finish')).toBeDisabled();
    await completeSet(page, '22.5', '5');
    await button(page, 'Finish').click();

    await expect
      .poll(async () => (await lifter.call(workoutApi.list, { query: {} })).items)
      .toMatchObject([{ exercises: [{ sets: [{ weightKg: 65.5 }, { weightKg: 22.5 }] }] }]);
  });
}
