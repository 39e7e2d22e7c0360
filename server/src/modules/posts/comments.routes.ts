import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { createComment, listComments, removeComment } from './comments.service.ts';
import {
  commentInputSchema,
  commentPageSchema,
  commentParamsSchema,
  commentSchema,
  postParamsSchema,
} from './posts.schemas.ts';

const tags = ['Comments'];

export const commentRoutes = [
  defineRoute({
    operationId: 'listComments',
    summary: "List a post's comments, oldest first",
    tags,
    method: 'get',
    path: '/posts/{postId}/comments',
    params: postParamsSchema,
    query: pageQuerySchema,
    response: commentPageSchema,
    handle: ({ userId, params, query }, context) =>
      listComments(context, userId, params.postId, query),
  }),
  defineRoute({
    operationId: 'createComment',
    summary: 'Comment on a post',
    tags,
    method: 'post',
    path: '/posts/{postId}/comments',
    params: postParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
    status: 201,
    handle: ({ userId, params, body }, context) =>
      createComment(context, userId, params.postId, body),
  }),
  defineRoute({
    operationId: 'deleteComment',
    summary: "Delete a comment, as its author, the post's author or the club's admin",
    tags,
    method: 'delete',
    path: '/posts/{postId}/comments/{commentId}',
    params: commentParamsSchema,
    handle: ({ userId, params }, context) => removeComment(context, userId, params),
  }),
];
