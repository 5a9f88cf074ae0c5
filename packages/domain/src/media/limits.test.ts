import { expect, test } from 'vitest';

import { checkMediaLimits, type MediaFacts } from './limits';

const MB = 1_048_576;

test.each<MediaFacts>([
  { mediaType: 'photo', bytes: 10 * MB, width: 10_000, height: 5000 },
  { mediaType: 'video', bytes: 100 * MB, durationSec: 60.49 },
  { mediaType: 'video', bytes: null, durationSec: NaN },
  { mediaType: 'photo' },
])('accepts %o', (facts) => {
  expect(checkMediaLimits(facts)).toBeNull();
});

test.each<[MediaFacts, string]>([
  [{ mediaType: 'photo', bytes: 0 }, 'This file is empty. Choose another photo or video.'],
  [{ mediaType: 'photo', bytes: 10 * MB + 1 }, 'This photo is 10.1 MB. The limit is 10 MB.'],
  [{ mediaType: 'video', bytes: 100 * MB + 1 }, 'This video is 100.1 MB. The limit is 100 MB.'],
  [
    { mediaType: 'video', durationSec: 60.5 },
    'This video is 61 seconds long. The limit is 60 seconds.',
  ],
  [
    { mediaType: 'video', durationSec: 90, bytes: 150 * MB },
    'This video is 90 seconds long. The limit is 60 seconds.',
  ],
  [
    { mediaType: 'photo', width: 10_000, height: 5001 },
    'This photo has 50.1 megapixels. The limit is 50 megapixels.',
  ],
])('refuses %o', (facts, message) => {
  expect(checkMediaLimits(facts)?.message).toBe(message);
});
