import { FakeRealtimeClient } from '../../../dev/testing/FakeRealtimeClient';
import { joinMeetRoom } from './meetRooms';

it.each([
  [1, []],
  [2, [['meet:leave', { meetId: 'meet-1' }]]],
])('after %i of two holders released the room, has sent %j', (releaseCount, expectedEvents) => {
  const realtime = new FakeRealtimeClient();
  const releases = [0, 1].map(() => joinMeetRoom(realtime, 'meet-1', jest.fn()));

  releases.slice(0, releaseCount).forEach(release => release());

  expect(realtime.sendEvent.mock.calls).toEqual(expectedEvents);
});
