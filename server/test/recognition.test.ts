import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { hasModel, modelEnv } from '../../scripts/test-model.ts';
import { createEncoder } from '../src/recognition/encoder.ts';
import { confidences, learnReferences } from '../src/recognition/scoring.ts';
import { speciesVectors, unit, weightedSum } from '../src/recognition/vectors.ts';
import { plainPhoto } from './support/client.ts';
import { startServer } from './support/server.ts';

function recognize(member, image, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.append('photo', new Blob([image]));
  return member.send('POST', '/recognize', form);
}

const server = await startServer(modelEnv);
const member = await server.member();

describe('without a model', async () => {
  const bare = await startServer();
  const member = await bare.member();

  test('recognition says that it is unavailable, and still refuses bad input', async () => {
    const photo = await plainPhoto();
    expect((await bare.visitor.get('/recognition')).body).toMatchObject({ available: false, species: { length: 101 } });
    expect((await recognize(member, photo)).body).toMatchObject({ status: 503, code: 'recognition_unavailable' });
    expect((await recognize(member, 'no image')).body).toMatchObject({ status: 400, code: 'photo_unreadable' });
    expect((await recognize(member, photo, { allowedNames: 'Aglais io' })).body).toMatchObject({
      status: 400,
      field: 'allowedNames',
    });
    expect((await recognize(bare.visitor, photo)).status).toBe(401);
  });

  async function refusalsFor(memberIds) {
    const photo = await plainPhoto();
    const encoder = createEncoder(bare.context.settings);
    const look = (memberId) => encoder.look(photo, { memberId }).catch(({ code }) => code);
    const codes = await Promise.all(memberIds.map(look));
    expect(await look(memberIds[0])).toBe('recognition_unavailable');
    return codes.flatMap((code, index) => (code === 'recognition_busy' ? index : []));
  }

  test('a full queue refuses, and has room again afterwards', async () => {
    expect(await refusalsFor([...'abcdefghi'])).toEqual([8]);
  });

  test('one member cannot fill the queue for the others', async () => {
    expect(await refusalsFor([...'aaaaaaaab'])).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('weights with the wrong checksum are not installed', async () => {
    const folder = join(bare.env.FELTBOG_DATA, 'models/siglip2-large-patch16-256');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'model.safetensors'), 'something else');
    expect(await bare.cli('fetch', 'model')).toMatchObject({ code: 1, stderr: expect.stringContaining('checksum') });
    expect((await bare.visitor.get('/recognition')).body.available).toBe(false);
  });
});

test('reference photos tip the balance between two species, once enough species have some', () => {
  const between = unit(
    weightedSum([
      [1, speciesVectors[0]],
      [1, speciesVectors[1]],
    ]),
  );
  const photos = (count) =>
    speciesVectors.map((text, index) => (index === 1 ? [between, between] : index < count ? [text] : []));
  expect(learnReferences(photos(5))).toBeUndefined();
  const leaning = (index) =>
    learnReferences(
      photos(30)
        .with(1, index === 1 ? Array(20).fill(between) : [])
        .with(0, index === 0 ? Array(20).fill(between) : []),
    );
  expect(confidences(between, leaning(1))[1]).toBeGreaterThan(confidences(between, leaning(0))[1]);
});

// Inference is the same on both databases, and slow.
describe.skipIf(!hasModel() || server.context.engine === 'postgres')('with the real model', () => {
  test('a blank picture is uncertain or nothing, and other calls go on meanwhile', async () => {
    const answer = recognize(member, await plainPhoto());
    expect((await Promise.race([answer, server.visitor.get('/health')])).body).not.toBeInstanceOf(Array);
    const { status, body } = await answer;
    expect([status, body.filter(({ confidence }) => confidence >= 0.5)]).toEqual([200, []]);
  }, 120_000);

  describe.skipIf(!hasReferenceData)('on real photos', () => {
    const sample = (pattern) => readFileSync(globSync(referenceFile(`butterflies/${pattern}`)).sort()[0]);

    test('a peacock is recognised, under a synonym too, and a short list changes no confidence', async () => {
      const peacock = sample('Aglais_io/*');
      const { body } = await recognize(member, peacock);
      expect(body).toHaveLength(3);
      expect(body[0].scientificName).toBe('Aglais io');
      expect(body[0].confidence).toBeGreaterThan(0.5);
      const short = await recognize(member, peacock, { allowedNames: ['Inachis io', body[1].scientificName] });
      expect(short.body).toEqual([{ ...body[0], scientificName: 'Inachis io' }, body[1]]);
      expect((await recognize(member, peacock, { allowedNames: ['Pieris napi'] })).body[0].confidence).toBeLessThan(
        0.01,
      );
    });

    test('a moth is uncertain or nothing, even with one name allowed', async () => {
      const { body } = await recognize(member, sample('_other/034.jpg'), { allowedNames: ['Aglais io'] });
      expect(body.filter(({ confidence }) => confidence >= 0.5)).toEqual([]);
    });

    test('a small butterfly at the edge is recognised when pointed at', async () => {
      const small = await sharp(sample('Aglais_io/*')).resize(300).toBuffer();
      const frame = await sharp(await plainPhoto(2000, 1000))
        .composite([{ input: small, left: 50, top: 100 }])
        .toBuffer();
      expect((await recognize(member, frame, { focusX: 0.1, focusY: 0.2 })).body[0].scientificName).toBe('Aglais io');
    });
  });

  test('import butterflies learns from a folder, and names what it leaves out', async () => {
    const folder = join(server.env.FELTBOG_DATA, 'labelled');
    for (const name of ['Inachis_io', 'Bufo_bufo']) mkdirSync(join(folder, name), { recursive: true });
    writeFileSync(join(folder, 'Inachis_io/a.jpg'), await plainPhoto());
    writeFileSync(join(folder, 'Inachis_io/b.jpg'), 'broken');
    const { stdout } = await server.cli('import', 'butterflies', folder);
    expect(stdout).toMatch(/left out: Bufo_bufo[\s\S]*1 new reference photos, 1 unreadable/);
    expect(await server.context.db.selectFrom('recognitionReferences').select('scientificName').execute()).toEqual([
      { scientificName: 'Aglais io' },
    ]);
  });
});
