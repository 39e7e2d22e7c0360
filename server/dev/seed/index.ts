import type { AppDependencies } from '../../src/context.ts';
import { runTransaction } from '../../src/db/transaction.ts';
import type { SeedContext } from './seedContext.ts';
import { seedGarages } from './seedGarages.ts';
import { seedMeets } from './seedMeets.ts';
import { seedMembers } from './seedMembers.ts';
import { seedGaragePhotos } from './seedGaragePhotos.ts';
import { seedPeople } from './seedPeople.ts';
import { seedPremium } from './seedPremium.ts';
import { seedClubs } from './seedClubs.ts';
import { seedPosts } from './seedPosts.ts';
import { seedMessages } from './seedMessages.ts';
import { seedCruises } from './seedCruises.ts';
import { seedSpots } from './seedSpots.ts';

/** A step runs once per database, so that a developer's edits and deletions survive a restart. */
interface SeedStep {
  run(context: SeedContext): Promise<void>;
  runsOnEveryStart?: boolean;
}

const SEED_STEPS: Record<string, SeedStep> = {
  members: { run: seedMembers },
  garages: { run: seedGarages },
  meets: { run: seedMeets, runsOnEveryStart: true },
  garagePhotos: { run: seedGaragePhotos },
  people: { run: seedPeople },
  premium: { run: seedPremium },
  clubs: { run: seedClubs },
  posts: { run: seedPosts },
  messages: { run: seedMessages },
  cruises: { run: seedCruises },
  spots: { run: seedSpots, runsOnEveryStart: true },
};

export async function seedDatabase({ db, clock, config }: AppDependencies): Promise<void> {
  await db.query('CREATE TABLE IF NOT EXISTS dev_seed_steps (name text PRIMARY KEY)');
  for (const [name, step] of Object.entries(SEED_STEPS)) {
    await runTransaction(db, async transaction => {
      const { rowCount } = await transaction.query(
        'INSERT INTO dev_seed_steps VALUES ($1) ON CONFLICT DO NOTHING',
        [name],
      );
      if (rowCount === 1 || step.runsOnEveryStart) {
        await step.run({
          db: transaction,
          now: clock.now(),
          mediaDirectory: config.MEDIA_DIRECTORY,
        });
      }
    });
  }
}
