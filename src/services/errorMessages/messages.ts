import { LIMITS } from '../api/generated/limits';

export const MESSAGE_ERROR_MESSAGES = {
  group_full: `A group can have up to ${LIMITS.groupMemberCount} members.`,
  message_not_found: 'That message was already deleted.',
  not_group_admin: "Only the group's admin can do that.",
  thread_members_invalid: 'Pick someone else to message.',
  thread_not_found: "This chat isn't available any more.",
};
