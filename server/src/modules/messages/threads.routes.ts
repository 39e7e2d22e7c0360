import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { addGroupMembers, removeGroupMember, renameGroup } from './groups.service.ts';
import { selectThreads, selectUnreadMessageCount } from './inbox.queries.ts';
import { threadParamsSchema } from './messages.schemas.ts';
import {
  membersInputSchema,
  threadInputSchema,
  threadPageQuerySchema,
  threadPageSchema,
  threadSchema,
} from './threads.schemas.ts';
import { createThread, getThread, markThreadRead, setThreadMuted } from './threads.service.ts';

// Inbox is what each message changes: the thread list and the unread count.
const mutationTags = ['Threads', 'Inbox'];

export const threadRoutes = [
  defineRoute({
    operationId: 'listThreads',
    summary: "List the user's threads, the most recently active first",
    tags: ['Inbox'],
    method: 'get',
    path: '/threads',
    query: threadPageQuerySchema,
    response: threadPageSchema,
    handle: ({ userId, query }, { db }) => selectThreads(db, userId, query),
  }),
  defineRoute({
    operationId: 'getUnreadMessageCount',
    summary: 'Count the unread messages in threads that are not muted, up to 100',
    tags: ['Inbox'],
    method: 'get',
    path: '/me/messages/unread-count',
    response: z.object({ unreadCount: z.int() }),
    handle: ({ userId }, { db }) => selectUnreadMessageCount(db, userId),
  }),
  defineRoute({
    operationId: 'createThread',
    summary: 'Create a group, or get or create the direct thread with a user',
    tags: mutationTags,
    method: 'post',
    path: '/threads',
    body: threadInputSchema,
    response: threadSchema,
    status: 201,
    handle: ({ userId, body }, context) => createThread(context, userId, body),
  }),
  defineRoute({
    operationId: 'getThread',
    summary: 'Get a thread, as its member',
    tags: ['Threads'],
    method: 'get',
    path: '/threads/{threadId}',
    params: threadParamsSchema,
    response: threadSchema,
    handle: ({ userId, params }, context) => getThread(context, { ...params, userId }),
  }),
  defineRoute({
    operationId: 'renameGroup',
    summary: 'Rename a group, as its member',
    tags: mutationTags,
    method: 'patch',
    path: '/threads/{threadId}',
    params: threadParamsSchema,
    body: z.object({ name: nameSchema }),
    response: threadSchema,
    handle: ({ userId, params, body }, context) =>
      renameGroup(context, { ...params, userId }, body.name),
  }),
  defineRoute({
    operationId: 'addGroupMembers',
    summary: 'Add users to a group, as its member',
    tags: mutationTags,
    method: 'post',
    path: '/threads/{threadId}/members',
    params: threadParamsSchema,
    body: membersInputSchema,
    response: threadSchema,
    handle: ({ userId, params, body }, context) =>
      addGroupMembers(context, { ...params, userId }, body.memberIds),
  }),
  defineRoute({
    operationId: 'removeGroupMember',
    summary: 'Leave a group, or remove a member as its admin',
    tags: mutationTags,
    method: 'delete',
    path: '/threads/{threadId}/members/{memberId}',
    params: threadParamsSchema.extend({ memberId: idSchema }),
    handle: ({ userId, params: { threadId, memberId } }, context) =>
      removeGroupMember(context, { threadId, userId }, memberId),
  }),
  defineRoute({
    operationId: 'setThreadMuted',
    summary: 'Mute or unmute a thread',
    tags: mutationTags,
    method: 'put',
    path: '/threads/{threadId}/mute',
    params: threadParamsSchema,
    body: z.object({ isMuted: z.boolean() }),
    response: threadSchema,
    handle: ({ userId, params, body }, context) =>
      setThreadMuted(context, { ...params, userId }, body.isMuted),
  }),
  defineRoute({
    operationId: 'markThreadRead',
    summary: 'Mark the messages up to a sequence as read, with their notifications',
    tags: ['Inbox', 'Notifications'],
    method: 'put',
    path: '/threads/{threadId}/read',
    params: threadParamsSchema,
    body: z.object({ sequence: z.int().min(0) }),
    handle: ({ userId, params, body }, context) =>
      markThreadRead(context, { ...params, userId }, body.sequence),
  }),
];
