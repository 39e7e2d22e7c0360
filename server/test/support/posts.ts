import type { Post, PostComment, PostInput } from '../../src/modules/posts/posts.schemas.ts';
import type { TestUser } from './clients.ts';

export async function createPost(
  author: TestUser,
  overrides: Partial<PostInput> = {},
): Promise<Post> {
  return (await author.post('/posts', { text: 'Coilovers are in.', ...overrides }).expect(201))
    .body;
}

export async function createComment(
  author: TestUser,
  postId: string,
  text = 'Sits right.',
): Promise<PostComment> {
  return (await author.post(`/posts/${postId}/comments`, { text }).expect(201)).body;
}

/** Returns the text of each post or comment on the first page of the list at `path`. */
export async function listTexts(viewer: TestUser, path: string): Promise<string[]> {
  const response = await viewer.get(path).expect(200);
  return response.body.items.map((item: Post | PostComment) => item.text);
}
