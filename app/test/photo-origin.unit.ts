import { expect, test } from 'vitest';
import { danishClock } from '../../core/src/calendar/danish-time.ts';
import { photoOrigin } from '../src/photos/photo-origin.ts';

test.each(['2026-03-29T00:07:00', '2026-07-01T00:30:00', '2026-10-25T02:30:00'])(
  'a photo from %s with no zone is in Danish time',
  (clock) => {
    const { takenAt } = photoOrigin({ DateTimeOriginal: clock.replaceAll('-', ':').replace('T', ' ') });
    expect(danishClock(Date.parse(takenAt))).toBe(clock);
  },
);

test('a zone in the photo is believed', () => {
  const tags = { DateTimeOriginal: '2026:07:01 00:30:00', OffsetTimeOriginal: '-04:00' };
  expect(photoOrigin(tags).takenAt).toBe('2026-07-01T04:30:00.000Z');
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2999:01:01 12:00:00'])('%s is no date', (text) => {
  expect(photoOrigin({ DateTimeOriginal: text }).takenAt).toBeUndefined();
});

test('a position is read as files and phones give it, and 0,0 or one abroad is none', () => {
  const skagen = { lat: 57.75, lon: 10.5, positionSource: 'photo' };
  expect(photoOrigin({ GPSLatitude: [57, 45, 0], GPSLongitude: [10, 30, 0] }).position).toMatchObject(skagen);
  expect(photoOrigin({ GPSLatitude: 57.75, GPSLongitude: 10.5, GPSHPositioningError: 4.2 }).position).toEqual({
    ...skagen,
    accuracyM: 5,
  });
  for (const tags of [
    {},
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: 57.75, GPSLongitude: 10.5, GPSLongitudeRef: 'W' },
  ])
    expect(photoOrigin(tags).position).toBeUndefined();
});
