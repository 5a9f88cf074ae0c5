import {
  templateInputSchema,
  type TemplateInput,
  type TemplateItem,
} from '@social-gym/domain/template';
import { parseReps, parseRestSec, parseSetCount, type Parsed } from '@social-gym/domain/weight';

import { newId } from '@/services/ids';

/** An exercise as it is typed. */
export interface ItemForm {
  key: string;
  exerciseId: string;
  sets: string;
  reps: string;
  restSec: string;
}

export type TemplateForm = Omit<TemplateInput, 'items'> & { items: ItemForm[] };

export const TARGETS = [
  { name: 'sets', label: 'Sets', parse: parseSetCount },
  { name: 'reps', label: 'Reps', parse: parseReps },
  { name: 'restSec', label: 'Rest (s)', parse: parseRestSec },
] as const;

export function toItemForm({ exerciseId, sets, reps, restSec }: TemplateItem): ItemForm {
  return { key: newId(), exerciseId, sets: `${sets}`, reps: `${reps}`, restSec: `${restSec}` };
}

const numberOf = (parsed: Parsed): number => (parsed.ok ? parsed.value : NaN);

export function readForm(form: TemplateForm): ReturnType<typeof templateInputSchema.safeParse> {
  const items = form.items.map(({ exerciseId, sets, reps, restSec }) => ({
    exerciseId,
    sets: numberOf(parseSetCount(sets)),
    reps: numberOf(parseReps(reps)),
    restSec: numberOf(parseRestSec(restSec)),
  }));
  return templateInputSchema.safeParse({ ...form, items });
}
