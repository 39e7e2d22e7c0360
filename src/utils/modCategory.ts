import type { ModCategory } from '../services/api/generated/endpoints';

/** The first match wins, so that a steering wheel is not filed under wheels. */
const CATEGORY_PATTERNS: [ModCategory, RegExp][] = [
  ['interior', /\b(interior|seat|steering wheel|shift knob|roll (bar|cage)|floor mat)/i],
  [
    'engine',
    /\b(engine|exhaust|intake|turbo|supercharg|intercooler|header|downpipe|injector|radiator|clutch|tune|drivetrain)/i,
  ],
  [
    'suspension',
    /\b(suspension|chassis|handling|coilover|spring|shock|damper|strut|sway bar|bushing|control arm)/i,
  ],
  ['wheels', /\b(wheel|rims?\b|tire|tyre|brake|rotor|lug nut)/i],
  [
    'exterior',
    /\b(exterior|body|aero|spoiler|wing|splitter|diffuser|lip\b|bumper|wrap|tint|paint)/i,
  ],
  ['electronics', /\b(electr|audio|speaker|subwoofer|head unit|dash ?cam|gauge)/i],
];

/** Infers the category from a part's name, or from a spreadsheet's own category. */
export function inferModCategory(text: string): ModCategory {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
