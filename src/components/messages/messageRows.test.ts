import { buildMe, buildMessage } from '../../../dev/testing/fixtures';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { buildMessageRows } from './messageRows';

const OWN = { isOwn: true, sender: buildMe() };

function buildThreadMessages(...overrides: Partial<ThreadMessage>[]): ThreadMessage[] {
  return overrides.map((fields, index) => ({
    ...buildMessage(index + 1),
    media: null,
    isOwn: false,
    status: 'sent',
    ...fields,
  }));
}

it("groups one sender's consecutive messages into a run", () => {
  const rows = buildMessageRows(buildThreadMessages({}, {}, OWN), Infinity);

  expect(rows).toMatchObject([
    { isRunStart: true, isRunEnd: false },
    { isRunStart: false, isRunEnd: true },
    { isRunStart: true, isRunEnd: true },
  ]);
});

it.each([
  ['2027-01-09T08:00:00-06:00', '2027-01-09T08:29:00-06:00', false],
  ['2027-01-09T08:00:00-06:00', '2027-01-09T08:30:00-06:00', true],
  ['2027-01-08T23:59:00-06:00', '2027-01-09T00:01:00-06:00', true],
])('between %s and %s, sets hasTimeLabel to %s', (previousSentAt, sentAt, expected) => {
  const rows = buildMessageRows(
    buildThreadMessages({ sentAt: previousSentAt }, { sentAt }),
    Infinity,
  );

  expect(rows[1]?.hasTimeLabel).toBe(expected);
});

it("marks the first unread message that is not the user's own", () => {
  const rows = buildMessageRows(buildThreadMessages({}, OWN, {}, {}), 1);

  expect(rows.map(row => row.isFirstUnread)).toEqual([false, false, true, false]);
});

it('shows the status of a sent message only at the end of the thread', () => {
  const rows = buildMessageRows(buildThreadMessages(OWN, OWN), Infinity);

  expect(rows.map(row => row.hasStatus)).toEqual([false, true]);
});
