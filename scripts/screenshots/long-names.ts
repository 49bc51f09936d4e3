import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountsApi } from '@feltbog/core/accounts/api';
import type { ApiClient } from '@feltbog/core/api/client';
import { atlasApi } from '@feltbog/core/atlas/api';
import { identificationApi } from '@feltbog/core/identification/api';
import { moderationApi } from '@feltbog/core/moderation/api';
import { observationsApi } from '@feltbog/core/observations/api';
import { MAX_COUNT, MAX_PHOTOS } from '@feltbog/core/observations/fields';
import { photosApi } from '@feltbog/core/photos/api';
import { reviewApi } from '@feltbog/core/review/api';
import { speciesApi } from '@feltbog/core/species/api';
import { Agent, setGlobalDispatcher } from 'undici';
import { type BenchServer, runCommand } from '../../bench/server.ts';
import { DEMO_PASSWORD, demoEmail } from '../../server/src/demo/accounts.ts';
import { drawPicture } from '../../server/src/demo/pictures.ts';
import { seededRandom } from '../../server/src/demo/random.ts';
import { HERE } from './visit.ts';

// Loading Playwright sets up Node's own undici, which cannot send the package's forms.
setGlobalDispatcher(new Agent());

export const LONG_ACCOUNT = 'et.medlem.med.en.usaedvanligt.lang.adresse';

const SPECIES = {
  id: 'long',
  name: { scientificName: 'Pseudohermenias longissimonominata subsp. septentrionalis', rank: 'subspecies' },
  danishName: 'Nordlig sortplettet kæmpeperlemorsommerfuglevikler',
  classification: [{ name: 'Nymphalidae', rank: 'family' }],
  redList: 'DD',
  isProtected: true,
};
const AREA = 'Sydvestjyske klithedeplantager, strandengsområder og Vadehavsforlandsinddæmninger med tilløb';
const LINK = `https://example.org/${'enubrudtadresse'.repeat(6)}`;
const TEXT = `${'Sad længe på en tidsel i læ af diget og fløj så mod nordvest. '.repeat(3)}${LINK}`;

async function importLongNames(folder: string) {
  const { lat, lon } = HERE;
  const ring = [0, 1, 2, 3, 0].map((turn) => [lon + Math.cos(turn * 1.6) / 50, lat + Math.sin(turn * 1.6) / 90]);
  const area = { type: 'Feature', properties: { name: AREA }, geometry: { type: 'Polygon', coordinates: [ring] } };
  const env = { FELTBOG_DATA: join(folder, 'demo') };
  const [speciesFile, areaFile] = [join(folder, 'species.json'), join(folder, 'area.geojson')];
  await writeFile(speciesFile, JSON.stringify([SPECIES]));
  await writeFile(areaFile, JSON.stringify({ type: 'FeatureCollection', features: [area] }));
  await runCommand(env, 'import', 'species', speciesFile);
  await runCommand(env, 'import', 'areas', areaFile, '--type', 'habitat');
}

/** Adds to the demo the longest names and texts that a screen must hold, and a member who has nothing. */
export async function addLongNames(server: BenchServer, folder: string) {
  await importLongNames(folder);
  const random = seededRandom(2);
  const signIn = (account: string) => server.signIn(demoEmail(account), DEMO_PASSWORD);

  async function signUp(account: string, displayName: string) {
    const body = { email: demoEmail(account), password: DEMO_PASSWORD, displayName, acceptTerms: true };
    const { token, user } = await server.visitor(accountsApi.signUp, { body });
    return { id: user.id, api: server.as(token) };
  }

  async function upload(api: ApiClient) {
    const file = new Blob([new Uint8Array(await drawPicture('peacock', random))]);
    return (await api(photosApi.upload, { body: { id: random.uuid() }, file })).id;
  }

  await signUp('newcomer', 'Ny');
  const owner = await signUp(LONG_ACCOUNT, 'Et medlem med et ret langt visningsnavn');
  const helper = await signUp('helper', 'Sommerfuglekortlægningsmedhjælperkontoen');
  const [reviewer, admin] = [await signIn('reviewer'), await signIn('admin')];
  const { items } = await server.visitor(speciesApi.search, { query: { q: SPECIES.danishName } });
  const speciesId = items[0]?.id ?? '';

  const report = async (species: string | null, photoCount: number) =>
    owner.api(observationsApi.create, {
      body: {
        id: random.uuid(),
        speciesId: species,
        categoryGroupId: 'butterflies',
        observedAt: new Date().toISOString(),
        ...HERE,
        accuracyM: 1000,
        count: MAX_COUNT,
        note: TEXT,
        wildConfirmed: true,
        photoIds: await Array.fromAsync({ length: photoCount }, () => upload(owner.api)),
      },
    });
  const [approved, rejected, request] = [
    await report(speciesId, MAX_PHOTOS),
    await report(speciesId, 0),
    await report(null, 1),
  ];
  await report(speciesId, 2);

  await reviewer(reviewApi.decide, { params: approved, body: { version: approved.version, status: 'approved' } });
  await reviewer(reviewApi.decide, {
    params: rejected,
    body: { version: rejected.version, status: 'rejected', rejectReason: TEXT },
  });
  await helper.api(identificationApi.suggest, { params: request, body: { speciesId, comment: TEXT } });
  await helper.api(identificationApi.comment, { params: request, body: { text: TEXT } });
  await helper.api(moderationApi.flag, { params: approved, body: { reason: 'other', explanation: TEXT } });
  await admin(moderationApi.block, { params: helper });
  await admin(moderationApi.setRole, { params: { id: helper.id, role: 'manager' }, body: { granted: true } });
  await admin(atlasApi.saveProject, {
    params: { id: random.uuid() },
    body: { name: AREA, websiteUrlTemplate: LINK, speciesGroupIds: ['butterflies', 'birds'], active: true },
  });
  return { speciesId, approvedId: approved.id, rejectedId: rejected.id, requestId: request.id };
}

export type LongNames = Awaited<ReturnType<typeof addLongNames>>;
