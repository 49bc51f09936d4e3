import { globSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { newFind, plainPhoto } from './support/client.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other] = [await server.member(), await server.member()];
const storedFiles = () => globSync('photos/**/*.jpg', { cwd: server.env.FELTBOG_DATA }).length;

async function servedSizes(image) {
  const { id } = (await owner.upload(image)).body;
  return Promise.all(
    ['thumb', 'medium', 'full'].map(async (size) => (await owner.get(`/photos/${id}?size=${size}`)).body),
  );
}

const dimensions = async (jpegs) =>
  (await Promise.all(jpegs.map((jpeg) => sharp(jpeg).metadata()))).map(
    ({ format, width, height }) => `${format} ${width}x${height}`,
  );

test('a photo is served upright in three sizes, and never enlarged', async () => {
  const sideways = await sharp(await plainPhoto(4000, 3000))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await dimensions(await servedSizes(sideways))).toEqual(['jpeg 240x320', 'jpeg 768x1024', 'jpeg 1536x2048']);
  expect(await dimensions(await servedSizes(await plainPhoto(400, 200)))).toEqual([
    'jpeg 320x160',
    'jpeg 400x200',
    'jpeg 400x200',
  ]);
});

test('no served size holds GPS, XMP or the name of the file', async () => {
  const tagged = await sharp(await plainPhoto())
    .withExif({
      IFD0: { ImageDescription: 'secret-place' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '56/1 9/1 26/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret-place</x:xmpmeta>')
    .toBuffer();
  expect(tagged.includes('secret-place')).toBe(true);
  for (const jpeg of await servedSizes(tagged)) {
    const { exif, xmp, iptc } = await sharp(jpeg).metadata();
    expect([exif, xmp, iptc, jpeg.includes('secret-place')]).toEqual([undefined, undefined, undefined, false]);
  }
});

test('only its uploader sees or uses a photo until a find names it', async () => {
  const id = await owner.photoId();
  expect((await other.get(`/photos/${id}`)).status).toBe(404);
  expect((await other.post('/observations', newFind({ photoIds: [id] }))).body.code).toBe('photo_missing');
  await owner.report({ photoIds: [id] });
  expect((await server.visitor.get(`/photos/${id}`)).status).toBe(200);
  expect((await owner.post('/observations', newFind({ photoIds: [id] }))).body.code).toBe('photo_missing');
});

test('an upload sent twice at once is stored once', async () => {
  const [id, image, before] = [crypto.randomUUID(), await plainPhoto(), storedFiles()];
  const answers = await Promise.all([owner.upload(image, id), owner.upload(image, id)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(storedFiles()).toBe(before + 3);
  expect((await other.upload(image, id)).body.code).toBe('id_taken');
});

test('removing a photo, and deleting the find, remove the files', async () => {
  const before = storedFiles();
  const [first, second, third] = [await owner.photoId(), await owner.photoId(), await owner.photoId()];
  const { id } = await owner.report({ photoIds: [second, first] });
  const { body } = await owner.patch(`/observations/${id}`, {
    version: 1,
    removePhotoIds: [second],
    addPhotoIds: [third],
  });
  expect([body.photoIds, storedFiles()]).toEqual([[first, third], before + 6]);
  await owner.delete(`/observations/${id}`);
  expect([storedFiles(), (await owner.get(`/photos/${first}`)).status]).toEqual([before, 404]);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 'photo_unreadable'],
  ['text', async () => Buffer.from('not a photo'), 'photo_unreadable'],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'photo_unreadable',
  ],
  ['half a JPEG', async () => (await plainPhoto(800, 600)).subarray(0, 1500), 'photo_unreadable'],
  ['over 5 MB', async () => Buffer.alloc(5 * 1024 * 1024 + 1), 'photo_too_large'],
  ['over 50 megapixels', () => plainPhoto(8000, 6400), 'photo_too_many_pixels'],
])('%s is refused, and nothing is kept', async (_, file, code) => {
  const before = storedFiles();
  expect((await owner.upload(await file())).body).toMatchObject({ code, field: 'file' });
  expect(storedFiles()).toBe(before);
});

describe.skipIf(!hasReferenceData)('real files of every orientation and kind', () => {
  const sample = (name) => readFileSync(referenceFile(`photos/${name}`));
  const sketch = (image) => sharp(image).resize(12, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
  const names = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `orientation_${number}.jpg`);

  test.each([...names, 'plain.png', 'cmyk.jpg', 'progressive.jpg'])(
    '%s comes out as the upright picture',
    async (name) => {
      const upright = await sketch(sample('orientation_1.jpg'));
      for (const jpeg of await servedSizes(sample(name))) {
        expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
        const difference = (await sketch(jpeg)).reduce(
          (sum, value, index) => sum + Math.abs(value - upright[index]),
          0,
        );
        expect(difference / upright.length).toBeLessThan(20);
      }
    },
  );

  test('HEIC is refused with what to do', async () => {
    expect((await owner.upload(sample('gps_iphone11.heic'))).body.code).toBe('photo_heic');
  });
});
