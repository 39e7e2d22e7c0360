import { z } from 'zod';
import { createNameRule } from '../formRules';

const INVITE_CODE_LENGTH = 6;

export const cruiseFormSchema = z.object({
  name: createNameRule('Give the cruise a name.'),
  route: z
    .array(z.object({ lat: z.number(), lng: z.number() }))
    .min(2, 'Mark a start and a destination on the map.'),
});

export const inviteFormSchema = z.object({
  inviteCode: z
    .string()
    // A pasted invitation ends with its link, whose last segment is the code.
    .overwrite(text => text.slice(text.lastIndexOf('/') + 1).replace(/[\s-]/g, ''))
    .toUpperCase()
    .length(INVITE_CODE_LENGTH, `Enter the ${INVITE_CODE_LENGTH} characters of the code.`)
    .regex(/^[^01OI]*$/, 'Codes never contain 0, O, 1 or I.'),
});

export type CruiseFormValues = z.output<typeof cruiseFormSchema>;
export type InviteFormValues = z.output<typeof inviteFormSchema>;
