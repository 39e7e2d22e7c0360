import { buildLocalMedia } from '../../../dev/fakes/fakeMedia';
import { getMediaLimitMessage } from './mediaLimits';

it.each([
  [{ durationSeconds: 60.03 }, undefined],
  [{ durationSeconds: 61 }, 'Videos can be up to 60 seconds long.'],
  [{ sizeBytes: 104_857_600 }, undefined],
  [{ sizeBytes: 104_857_601 }, 'Files can be up to 100 MB.'],
])('answers %j with %j', (overrides, expectedMessage) => {
  expect(getMediaLimitMessage(buildLocalMedia(overrides))).toBe(expectedMessage);
});
