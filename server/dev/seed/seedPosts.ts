import { addMinutes, subMinutes } from 'date-fns';
import { insertComment } from '../../src/modules/posts/comments.queries.ts';
import { insertLike, insertPost, insertPostMedia } from '../../src/modules/posts/posts.queries.ts';
import type { PostKind } from '../../src/modules/posts/posts.schemas.ts';
import { getSeedClubId } from './clubs.ts';
import { LIVE_MEET } from './meets.ts';
import { MEMBERS } from './members.ts';
import { POSTS, type SeedPost } from './posts.ts';
import { getSeedCarId, getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';
import { seedImage } from './seedImage.ts';

async function selectLiveMeetId({ db, now }: SeedContext): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM meets WHERE title = $1 AND $2 BETWEEN start_at AND end_at',
    [LIVE_MEET.title, now],
  );
  return rows[0]?.id;
}

function getPostKind({ isRecap, carIndex }: SeedPost): PostKind {
  if (isRecap) {
    return 'meet_recap';
  }
  return carIndex === undefined ? 'general' : 'build_update';
}

async function seedPost(context: SeedContext, post: SeedPost): Promise<void> {
  const { db, now } = context;
  const { handle, text, carIndex, clubName, imageNames = [], comments = [] } = post;
  const postId = getSeedId(`post ${text}`);
  const authorId = getSeedUserId(handle);
  const createdAt = subMinutes(now, post.ageHours * 60);

  const row = {
    id: postId,
    authorId,
    text,
    kind: getPostKind(post),
    carId: carIndex === undefined ? null : getSeedCarId(handle, carIndex),
    clubId: clubName ? getSeedClubId(clubName) : null,
    meetId: post.isRecap ? await selectLiveMeetId(context) : null,
  };
  await insertPost(db, row, createdAt);

  const urls: string[] = [];
  for (const imageName of imageNames) {
    urls.push(await seedImage(context, imageName, { uploaderId: authorId, recordId: postId }));
  }
  await insertPostMedia(db, postId, urls);

  for (const member of MEMBERS.slice(-post.likeCount)) {
    await insertLike(db, postId, getSeedUserId(member.handle), createdAt);
  }
  for (const [index, [commenterHandle, commentText]] of comments.entries()) {
    const comment = {
      postId,
      commentId: getSeedId(`comment ${postId} ${index}`),
      authorId: getSeedUserId(commenterHandle),
      text: commentText,
    };
    await insertComment(db, comment, addMinutes(createdAt, 3 * (index + 1)));
  }
}

export async function seedPosts(context: SeedContext): Promise<void> {
  for (const post of POSTS) {
    await seedPost(context, post);
  }
}
