import { addYears, subHours } from 'date-fns';
import { updateConsent } from '../../src/modules/assistant/assistant.queries.ts';
import { storeExchange } from '../../src/modules/assistant/assistant.service.ts';
import { parseAdvice } from '../../src/modules/assistant/prompts.ts';
import type { LiveryId } from '../../src/modules/premium/premium.schemas.ts';
import { buildSampleReply } from '../standIns/FakeAiClient.ts';
import { MAIN_HANDLE } from './members.ts';
import { getSeedCarId, getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';

const LIVERIES_BY_HANDLE: Record<string, LiveryId> = {
  [MAIN_HANDLE]: 'endurance',
  maya_964: 'heritage',
  lena_evo: 'rally',
  apex_jo: 'apex',
  marcus_gt3: 'checkered',
  nina_r34: 'midnight',
  zoe_supra: 'sunset',
  mei_huracan: 'carbon',
};

const QUESTIONS = [
  'It understeers in slow corners. What would help?',
  'First track day is in April. What should I do before then?',
];

export async function seedPremium({ db, now }: SeedContext): Promise<void> {
  for (const [handle, liveryId] of Object.entries(LIVERIES_BY_HANDLE)) {
    await db.query('UPDATE users SET livery_id = $2, premium_until = $3 WHERE id = $1', [
      getSeedUserId(handle),
      liveryId,
      addYears(now, 1),
    ]);
  }

  const askedAt = subHours(now, 20);
  await updateConsent(db, getSeedUserId(MAIN_HANDLE), askedAt);
  for (const text of QUESTIONS) {
    const question = {
      id: getSeedId(`question ${text}`),
      carId: getSeedCarId(MAIN_HANDLE),
      text,
      createdAt: askedAt.toISOString(),
    };
    await storeExchange(db, question, parseAdvice(buildSampleReply(text), 'USD'));
  }
}
