import { endpoint, idParams } from '../api';
import { customExerciseInputSchema, exerciseSchema } from '../exercise/schema';

export const MAX_CUSTOM_EXERCISES = 2000;

export const exerciseApi = {
  put: endpoint({
    method: 'PUT',
    path: '/exercises/:id',
    summary: 'Create, change or archive a custom exercise',
    // A workout that arrives after a lapse may need its custom exercise first.
    access: 'member',
    params: idParams,
    body: customExerciseInputSchema,
    response: exerciseSchema,
  }),
};
