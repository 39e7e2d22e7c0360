import { z } from 'zod';
import {
  currencySchema,
  idSchema,
  instantSchema,
  priceCentsSchema,
  textSchema,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { modCategorySchema } from '../garage/garage.schemas.ts';

const suggestionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    category: modCategorySchema,
    estPriceCents: priceCentsSchema.nullable(),
    currency: z.string(),
  })
  .meta({ id: 'PartSuggestion' });

const assistantMessageSchema = z
  .object({
    id: idSchema,
    carId: idSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    suggestions: z.array(suggestionSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'AssistantMessage' });

export const assistantMessagePageSchema = createPageSchema(
  'AssistantMessagePage',
  assistantMessageSchema,
);

export const exchangeSchema = z
  .object({ question: assistantMessageSchema, reply: assistantMessageSchema })
  .meta({ id: 'AssistantExchange' });

export const questionInputSchema = z.object({
  id: idSchema.optional(),
  text: textSchema.min(1),
  /** The currency of the estimates. */
  currency: currencySchema.default('USD'),
});

export const consentSchema = z.object({ hasConsented: z.boolean() });

export const assistantStatusSchema = consentSchema
  .extend({ isAvailable: z.boolean() })
  .meta({ id: 'AssistantStatus' });

export const troubleCodeInputSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[PCBU][0-3][0-9A-F]{3}$/),
});

export const explanationSchema = z
  .object({ code: z.string(), text: z.string() })
  .meta({ id: 'TroubleCodeExplanation' });

export type AssistantMessage = z.output<typeof assistantMessageSchema>;
export type ReplyContent = Pick<AssistantMessage, 'text' | 'suggestions'>;
export type Exchange = z.output<typeof exchangeSchema>;
export type QuestionInput = z.output<typeof questionInputSchema>;
export type AssistantStatus = z.output<typeof assistantStatusSchema>;
export type Explanation = z.output<typeof explanationSchema>;
