import { copyFile, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { subHours } from 'date-fns';
import sharp from 'sharp';
import { insertMedia } from '../../src/modules/media/media.queries.ts';
import { attachMedia } from '../../src/modules/media/media.service.ts';
import {
  generateMediaUrl,
  getMediaPath,
  getThumbnailPath,
} from '../../src/modules/media/mediaFiles.ts';
import { getCatalogModel } from '../../src/modules/spots/catalog.service.ts';
import { getWeekStart } from '../../src/modules/spots/leaderboard.service.ts';
import { hasSpottedModel, insertSpot } from '../../src/modules/spots/spots.queries.ts';
import { MEMBERS } from './members.ts';
import { getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';
import { SPOT_IMAGES, WEEKLY_SPOTS, type SeedModelId } from './spots.ts';

const MODEL_IDS = Object.keys(SPOT_IMAGES) as SeedModelId[];
const HISTORY_INTERVAL_HOURS = 53;
/** The south-west corner and the size of an area in central Chicago. */
const SPOT_AREA = { lat: 41.878, lng: -87.648, spanDegrees: 0.022 };

/** Copies the image unconverted, because seedImage would take many seconds for hundreds of spots. */
async function copyImage(
  { db, now, mediaDirectory }: SeedContext,
  imageName: string,
  owner: { uploaderId: string; recordId: string },
): Promise<string> {
  const sourcePath = fileURLToPath(new URL(`images/${imageName}.jpg`, import.meta.url));
  const { width, height } = await sharp(sourcePath).metadata();
  const url = generateMediaUrl('jpg');
  const imagePath = getMediaPath(mediaDirectory, url);
  await copyFile(sourcePath, imagePath);
  await copyFile(sourcePath, getThumbnailPath(imagePath));
  await insertMedia(
    db,
    { url, type: 'image', width, height, durationSeconds: null },
    owner.uploaderId,
    now,
  );
  await attachMedia(db, { ...owner, url });
  return url;
}

async function seedSpot(
  context: SeedContext,
  userId: string,
  modelId: SeedModelId,
  spottedAt: Date,
): Promise<void> {
  const id = getSeedId(`spot ${userId} ${modelId} ${spottedAt.toISOString()}`);
  const model = await getCatalogModel(context.db, modelId);
  const [latByte = 0, lngByte = 0] = Buffer.from(id.slice(0, 4), 'hex');
  await insertSpot(context.db, {
    id,
    userId,
    catalogModelId: modelId,
    year: model.yearTo ?? model.yearFrom,
    photoUrl: await copyImage(context, SPOT_IMAGES[modelId], { uploaderId: userId, recordId: id }),
    lat: SPOT_AREA.lat + (latByte / 255) * SPOT_AREA.spanDegrees,
    lng: SPOT_AREA.lng + (lngByte / 255) * SPOT_AREA.spanDegrees,
    spottedAt: spottedAt.toISOString(),
    pointsAwarded: model.points,
    isNewModel: !(await hasSpottedModel(context.db, userId, modelId)),
  });
}

/** The first member gets every seeded model, and each other member one to five. */
async function seedEarlierWeeks(
  context: SeedContext,
  userId: string,
  memberIndex: number,
): Promise<void> {
  const modelIds =
    memberIndex === 0
      ? MODEL_IDS
      : MODEL_IDS.slice(memberIndex - 1, memberIndex + (memberIndex % 5));
  for (const [index, modelId] of modelIds.entries()) {
    const spottedAt = subHours(getWeekStart(context.now), (index + 1) * HISTORY_INTERVAL_HOURS);
    await seedSpot(context, userId, modelId, spottedAt);
  }
}

/** Spreads the spots over the elapsed part of the week, so that they count on any weekday. */
async function seedCurrentWeek(
  context: SeedContext,
  userId: string,
  modelIds: SeedModelId[],
): Promise<void> {
  const nowMs = context.now.getTime();
  const intervalMs = (nowMs - getWeekStart(context.now).getTime()) / (modelIds.length + 1);
  for (const [index, modelId] of modelIds.entries()) {
    await seedSpot(context, userId, modelId, new Date(nowMs - (index + 1) * intervalMs));
  }
}

/** Seeds the earlier weeks once, and the current week whenever it has no spot. */
export async function seedSpots(context: SeedContext): Promise<void> {
  const { db, now, mediaDirectory } = context;
  const { rows } = await db.query<{ spottedAt: string }>(
    'SELECT spotted_at AS "spottedAt" FROM spots ORDER BY spotted_at DESC LIMIT 1',
  );
  const [latestSpot] = rows;
  if (latestSpot && new Date(latestSpot.spottedAt) >= getWeekStart(now)) {
    return;
  }

  await mkdir(mediaDirectory, { recursive: true });
  for (const [memberIndex, { handle }] of MEMBERS.entries()) {
    const userId = getSeedUserId(handle);
    const { rowCount: userCount } = await db.query('SELECT FROM users WHERE id = $1', [userId]);
    if (userCount === 0) {
      continue;
    }
    if (!latestSpot) {
      await seedEarlierWeeks(context, userId, memberIndex);
    }
    await seedCurrentWeek(context, userId, WEEKLY_SPOTS[handle] ?? []);
  }
}
