/*
 * The visibility rule, as SQL conditions for every query and room join.
 * Arguments are SQL expressions (a placeholder or a column), never user input. The subqueries
 * depend on the viewer alone, so PostgreSQL evaluates each once per statement, not once per row.
 */

/** True unless either user has blocked the other. */
export function buildNotBlockedSql(viewerId: string, userId: string): string {
  return `${userId} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId})`;
}

interface VisibilityExpressions {
  viewerId: string;
  ownerId: string;
  /** True where the record is open to non-followers. Defaults to the owner's profile setting. */
  isPublic?: string;
}

/** True for the owner and, unless blocked, for accepted followers and anyone if it is public. */
export function buildVisibilitySql({
  viewerId,
  ownerId,
  isPublic = `(SELECT NOT record_owner.is_private FROM users record_owner WHERE record_owner.id = ${ownerId})`,
}: VisibilityExpressions): string {
  const isFollower = `${ownerId} IN (
    SELECT followee_id FROM follows WHERE follower_id = ${viewerId} AND status = 'accepted')`;
  return `(${ownerId} = ${viewerId}
    OR ((${isPublic} OR ${isFollower}) AND ${buildNotBlockedSql(viewerId, ownerId)}))`;
}
