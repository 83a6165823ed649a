import { parseCaptureTime } from '@/utils/exif';

it.each([
  [{ DateTimeOriginal: '2024:07:10 14:20:11' }, '2024-07-10T11:20:11.000Z'],
  [
    { DateTimeOriginal: '2024:07:10 14:20:11', OffsetTimeOriginal: '+01:00' },
    '2024-07-10T13:20:11.000Z',
  ],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [{ DateTimeOriginal: '1970:01:01 00:00:00' }, null],
  [{ DateTimeOriginal: '2150:01:01 00:00:00' }, null],
  [{}, null],
  [null, null],
])('reads the capture time of %j as %s', (exif, expectedTime) => {
  expect(parseCaptureTime(exif, 'Europe/Istanbul')).toBe(expectedTime);
});
