import { birthDateFault, profileInputSchema } from '@social-gym/domain/lifter';
import { parseBodyweightKg, unitSchema } from '@social-gym/domain/weight';
import { z } from 'zod';

import { today } from '@/components/common/dates';

const { displayName, handle, birthDate, gender } = profileInputSchema.shape;

/** What Onboarding and Settings both ask for. */
export const detailsSchema = z.object({
  displayName,
  handle,
  birthDate: z
    .string()
    .min(1, 'Choose your birth date.')
    .pipe(birthDate)
    .superRefine((date, context) => {
      const fault = birthDateFault(date, today());
      if (fault) context.addIssue(fault);
    }),
  gender: z.string().min(1, 'Choose one. Undisclosed is fine.').pipe(gender),
});
export type DetailsValues = z.input<typeof detailsSchema>;

/** The text and its unit are one value, so its error shows while other fields are still wrong. */
const bodyweightSchema = z
  .object({ text: z.string(), unit: unitSchema })
  .transform(({ text, unit }, context) => {
    const parsed = parseBodyweightKg(text, unit);
    if (parsed.ok) return { bodyweightKg: parsed.value, unit };
    context.addIssue({ code: 'custom', message: parsed.message, path: ['text'] });
    return z.NEVER;
  });

export const onboardingSchema = detailsSchema.extend({ bodyweight: bodyweightSchema });

/** A handle to start from, which the lifter can change. */
export function suggestHandle(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, '_')
    .replace(/[^a-z0-9_]/g, '')
    .slice(0, 20);
}
