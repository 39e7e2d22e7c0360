import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Post } from '../../src/modules/posts/posts.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { listNotifications } from '../support/notifications.ts';
import { createComment, createPost, listTexts } from '../support/posts.ts';
import { createBlock } from '../support/relationships.ts';
import { clock, db } from '../support/testServer.ts';

let author: TestUser;
let commenter: TestUser;
let post: Post;
let commentsPath: string;

beforeEach(async () => {
  [author, commenter] = [await createUser(), await createUser()];
  post = await createPost(author);
  commentsPath = `/posts/${post.id}/comments`;
});

async function getCommentCount(): Promise<number> {
  return (await author.get(`/posts/${post.id}`)).body.commentCount;
}

describe('comments', () => {
  it('are listed oldest first', async () => {
    await createComment(commenter, post.id, 'Which springs?');
    clock.advanceTime({ minutes: 1 });
    await createComment(author, post.id, 'Swift 8k.');

    expect(await listTexts(author, commentsPath)).toEqual(['Which springs?', 'Swift 8k.']);
  });

  it.each([0, 5001])('cannot have %i characters', async length => {
    expect((await commenter.post(commentsPath, { text: 'a'.repeat(length) })).status).toBe(422);
  });

  it('count once when the request is repeated', async () => {
    const input = { id: randomUUID(), text: 'Once' };
    await commenter.post(commentsPath, input).expect(201);
    await commenter.post(commentsPath, input).expect(201);

    expect(await getCommentCount()).toBe(1);
  });

  it("cannot take the id of another user's comment", async () => {
    const { id } = await createComment(author, post.id);

    expect((await commenter.post(commentsPath, { id, text: 'Mine' })).status).toBe(409);
  });

  it('are hidden from a user whom their author blocked', async () => {
    const viewer = await createUser();
    await createComment(commenter, post.id);
    await createBlock(commenter, viewer);

    expect(await listTexts(viewer, commentsPath)).toEqual([]);
  });

  it("leave the count when their author's account is deleted", async () => {
    await createComment(commenter, post.id);

    await db.query('DELETE FROM users WHERE id = $1', [commenter.id]);

    expect(await getCommentCount()).toBe(0);
  });
});

describe('deleting a comment', () => {
  it('is permitted to its author', async () => {
    const comment = await createComment(commenter, post.id);

    await commenter.delete(`${commentsPath}/${comment.id}`);

    expect(await getCommentCount()).toBe(0);
  });

  it("is permitted to the post's author", async () => {
    const comment = await createComment(commenter, post.id);

    await author.delete(`${commentsPath}/${comment.id}`);

    expect(await getCommentCount()).toBe(0);
  });

  it('is refused to anyone else', async () => {
    const comment = await createComment(author, post.id);

    expect((await commenter.delete(`${commentsPath}/${comment.id}`)).status).toBe(403);
  });

  it('is refused under the id of another post', async () => {
    const comment = await createComment(author, post.id);
    const ownPost = await createPost(commenter);

    expect((await commenter.delete(`/posts/${ownPost.id}/comments/${comment.id}`)).status).toBe(
      404,
    );
  });
});

describe('a comment notification', () => {
  it("reaches the post's author", async () => {
    await createComment(commenter, post.id);

    expect(await listNotifications(author)).toMatchObject([
      { kind: 'comments', body: 'Commented on your post.', path: `posts/${post.id}` },
    ]);
  });

  it('reaches an earlier commenter', async () => {
    await createComment(commenter, post.id);
    await createComment(author, post.id);

    expect(await listNotifications(commenter)).toMatchObject([
      { body: 'Replied on a post you commented on.' },
    ]);
  });

  it('skips an earlier commenter who may no longer see the post', async () => {
    await createComment(commenter, post.id);
    await createBlock(author, commenter);
    await createComment(await createUser(), post.id);

    expect(await listNotifications(commenter)).toEqual([]);
  });
});
