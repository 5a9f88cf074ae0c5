import { z } from 'zod';

import { plainDateSchema, rangeSchema, textSchema } from '../api';
import { subscriptionSchema } from '../subscription/status';
import { timeZoneSchema } from '../time';
import { unitSchema } from '../weight/units';

const genderSchema = z.enum(
  ['male', 'female', 'undisclosed'],
  'Gender must be male, female or undisclosed.',
);
export type Gender = z.output<typeof genderSchema>;

export const privacySchema = z.enum(
  ['public', 'followers'],
  'privacy must be public or followers.',
);
export type Privacy = z.output<typeof privacySchema>;

const HANDLE_RULE = 'Handle must be 3–20 of a–z, 0–9 and _.';
const handleSchema = z
  .string(HANDLE_RULE)
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, HANDLE_RULE);

export const BODYWEIGHT_KG = { min: 20, max: 400 } as const;
export const bodyweightKgSchema = rangeSchema(
  'Bodyweight',
  BODYWEIGHT_KG.min,
  BODYWEIGHT_KG.max,
  'kg',
);

export const profileInputSchema = z.object({
  displayName: textSchema('Display name', 24, 3),
  handle: handleSchema,
  birthDate: plainDateSchema('Birth date'),
  gender: genderSchema,
  bodyweightKg: bodyweightKgSchema,
  unit: unitSchema,
  timeZone: timeZoneSchema,
});
export type ProfileInput = z.output<typeof profileInputSchema>;

/** All that a stranger may learn of a lifter. */
export const lifterCardSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type LifterCard = z.output<typeof lifterCardSchema>;

/** The signed-in account. Its profile fields are null until Onboarding is done. */
export const meSchema = z.object({
  id: z.string(),
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  birthDate: z.string().nullable(),
  gender: genderSchema.nullable(),
  bodyweightKg: z.number().nullable(),
  unit: unitSchema,
  timeZone: z.string(),
  privacy: privacySchema,
  role: z.enum(['lifter', 'moderator']),
  banned: z.boolean(),
  createdAt: z.string(),
  subscription: subscriptionSchema.nullable(),
});
export type Me = z.output<typeof meSchema>;
