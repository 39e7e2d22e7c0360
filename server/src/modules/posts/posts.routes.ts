import { defineRoute } from '../../http/route.ts';
import { deleteLike } from './posts.queries.ts';
import { postInputSchema, postParamsSchema, postSchema } from './posts.schemas.ts';
import { createPost, getPost, likePost, removePost } from './posts.service.ts';

const tags = ['Posts'];

/** Not `Posts`: after a like, the app patches its cache instead of refetching every list. */
const likeTags = ['Likes'];

export const postRoutes = [
  defineRoute({
    operationId: 'createPost',
    summary: 'Post to followers or to a club',
    tags,
    method: 'post',
    path: '/posts',
    body: postInputSchema,
    response: postSchema,
    status: 201,
    handle: ({ userId, body }, context) => createPost(context, userId, body),
  }),
  defineRoute({
    operationId: 'getPost',
    summary: 'Get a post',
    tags,
    method: 'get',
    path: '/posts/{postId}',
    params: postParamsSchema,
    response: postSchema,
    handle: ({ userId, params }, context) => getPost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'deletePost',
    summary: "Delete a post, as its author or its club's admin",
    tags,
    method: 'delete',
    path: '/posts/{postId}',
    params: postParamsSchema,
    handle: ({ userId, params }, context) => removePost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'likePost',
    summary: 'Like a post',
    tags: likeTags,
    method: 'put',
    path: '/posts/{postId}/like',
    params: postParamsSchema,
    handle: ({ userId, params }, context) => likePost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'unlikePost',
    summary: 'Withdraw a like',
    tags: likeTags,
    method: 'delete',
    path: '/posts/{postId}/like',
    params: postParamsSchema,
    handle: ({ userId, params }, { db }) => deleteLike(db, params.postId, userId),
  }),
];
