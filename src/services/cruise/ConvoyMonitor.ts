import type { LocalNotification } from '../../platform/notifications';
import { isSplitGap, type Convoy } from './convoy';

const REGROUPED_GAP_METERS = 1500;

type ConvoyAlert = Omit<LocalNotification, 'path'>;

/** Follows one cruise, and reports each split and each lost signal once. */
export class ConvoyMonitor {
  /** The member behind the reported gap, until the convoy has regrouped. */
  private splitUserId: string | undefined;
  private lostUserIds = new Set<string>();

  collectNewAlerts(convoy: Convoy): ConvoyAlert[] {
    return [...this.collectSplitAlerts(convoy), ...this.collectSignalAlerts(convoy)];
  }

  private collectSplitAlerts({ members }: Convoy): ConvoyAlert[] {
    const reportedIndex = members.findIndex(member => member.userId === this.splitUserId);
    // A gap that a lost signal hides has not closed, but must not suppress a split elsewhere.
    const isReportedGapHidden = [reportedIndex, reportedIndex - 1].some(
      index => members[index]?.isSignalLost,
    );
    const follower = members.find(member => isSplitGap(member.gapMeters));

    if (!follower) {
      const hasRegrouped = members.every(member => (member.gapMeters ?? 0) < REGROUPED_GAP_METERS);
      if (hasRegrouped && !isReportedGapHidden) {
        this.splitUserId = undefined;
      }
      return [];
    }

    const isNewSplit = this.splitUserId === undefined || isReportedGapHidden;
    this.splitUserId = follower.userId;
    const body = `A gap opened ahead of ${follower.isMe ? 'you' : follower.name}. Regroup when safe.`;
    return isNewSplit ? [{ id: 'cruise-split', title: 'Convoy split', body }] : [];
  }

  private collectSignalAlerts({ members }: Convoy): ConvoyAlert[] {
    const lostMembers = members.filter(member => member.isSignalLost && !member.isMe);
    const alerts = lostMembers
      .filter(member => !this.lostUserIds.has(member.userId))
      .map(member => ({
        id: `cruise-signal-${member.userId}`,
        title: `${member.name} lost signal`,
        body: 'Their last position stays on the map.',
      }));
    this.lostUserIds = new Set(lostMembers.map(member => member.userId));
    return alerts;
  }
}
