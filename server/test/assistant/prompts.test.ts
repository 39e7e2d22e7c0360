import { expect, it } from 'vitest';
import { parseAdvice } from '../../src/modules/assistant/prompts.ts';

function buildReply(overrides: object = {}, suggestionCount = 1): string {
  const suggestion = { name: 'Pads', category: 'wheels', estimate: 100, ...overrides };
  return JSON.stringify({ text: 'Advice', suggestions: Array(suggestionCount).fill(suggestion) });
}

it.each([
  [19.99, 'USD', 1999],
  [45000, 'JPY', 45000],
  [12.5, 'KWD', 12500],
  [null, 'USD', null],
  [1e15, 'USD', null],
])('converts an estimate of %s %s to %s minor units', (estimate, currency, expected) => {
  const { suggestions } = parseAdvice(buildReply({ estimate }), currency);

  expect(suggestions[0]?.estPriceCents).toBe(expected);
});

it('files an unknown category under other', () => {
  const { suggestions } = parseAdvice(buildReply({ category: 'brakes' }), 'USD');

  expect(suggestions[0]?.category).toBe('other');
});

it('keeps five of six suggestions', () => {
  expect(parseAdvice(buildReply({}, 6), 'USD').suggestions).toHaveLength(5);
});

it('accepts JSON inside a Markdown fence', () => {
  expect(parseAdvice('```json\n{"text":"Advice"}\n```', 'USD').text).toBe('Advice');
});

it.each([
  ['truncated JSON', '{"text":"Adv'],
  ['empty text', '{"text":" "}'],
  ['a NUL character', '{"text":"a\\u0000"}'],
  ['a suggestion without a name', buildReply({ name: undefined })],
  ['a negative estimate', buildReply({ estimate: -1 })],
])('rejects %s', (_name, content) => {
  expect(() => parseAdvice(content, 'USD')).toThrow('does not match the requested format');
});
