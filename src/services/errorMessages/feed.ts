export const FEED_ERROR_MESSAGES = {
  club_admin_cannot_leave: 'Make another member the admin before you leave.',
  club_member_not_found: "They're no longer in the club.",
  club_not_found: "This club isn't available. It may have been deleted.",
  club_post_not_permitted: "You can't post to that club. Pick another audience.",
  club_request_not_found: 'That request was withdrawn.',
  comment_not_found: 'That comment was already deleted.',
  meet_not_linkable: "That meet isn't available any more. Pick another or remove it.",
  not_club_admin: "Only the club's admin can do that.",
  not_club_member: 'Only members of this club can see that.',
  post_not_found: "This post isn't available. It may be private or deleted.",
};
