import { randomUUID } from 'node:crypto';

import { socialApi } from '@social-gym/domain/social';
import { templateApi, type Template, type TemplateInput } from '@social-gym/domain/template';

import type { TestLifter } from './lifters';

export const BENCH_DAY: TemplateInput = {
  name: 'Bench day',
  description: '',
  public: false,
  items: [{ exerciseId: 'bench-press', sets: 3, reps: 5, restSec: 120 }],
};

export function putTemplate(
  lifter: TestLifter,
  { id = randomUUID(), ...fields }: Partial<TemplateInput & { id: string }> = {},
): Promise<Template> {
  return lifter.call(templateApi.put, { params: { id }, body: { ...BENCH_DAY, ...fields } });
}

export async function followEachOther(one: TestLifter, other: TestLifter): Promise<void> {
  await one.call(socialApi.follow, { params: { userId: other.id } });
  await other.call(socialApi.follow, { params: { userId: one.id } });
}
