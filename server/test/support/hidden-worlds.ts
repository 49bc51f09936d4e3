// Two installations that differ only in where, by whom and on which day of the month their hidden finds were made.
import { vi } from 'vitest';
import { grantRole } from '../../src/accounts/users.ts';
import { areaIdOf, publishAreas } from '../../src/areas/publish.ts';
import { hideSpecies } from '../../src/hiding/hide-species.ts';
import { importFinds } from '../../src/imported-finds/import.ts';
import { noProgress } from '../../src/importing/progress.ts';
import { writeValue } from '../../src/installation/values.ts';
import { box, polygon } from './areas.ts';
import { signUp } from './client.ts';
import { ask, comment, decide, edit, seen, suggest } from './community.ts';

export const MARKER = 'Hemmeligmose';

/** Both lie in square 32U57622, with the public finds between them in place and time. */
export const secrets = [
  { lat: 56.131_711, lon: 10.151_713, date: '2026-07-03', observer: 'Agnete Første' },
  { lat: 56.185_737, lon: 10.245_739, date: '2026-07-27', observer: 'Bertram Anden' },
];
const PUBLIC_DATE = '2026-07-15';

const areaAround = ({ lat, lon }, index) => ({
  kind: 'reserve',
  name: `Reservat nummer ${index}`,
  geometry: polygon(box(lon - 0.01, lat - 0.005, lon + 0.01, lat + 0.005)),
});
export const areas = secrets.map(areaAround);
const municipalities = areas.map((area) => ({ ...area, kind: 'municipality' }));

/** Sets the clock, and gives the fields of a find made just before. */
function onDay(date, hour) {
  vi.setSystemTime(`${date}T${hour}:00:00Z`);
  return { observedAt: `${date}T08:00:00.000Z` };
}

/** One of a sensitive species and one that its source obscures. Gives the id of the first. */
async function importHiddenFinds({ context, file }, { lat, lon, date, observer }) {
  const secret = (id) =>
    `${MARKER}-${id},${date},${lat},${lon},${observer},Ved ${MARKER},https://example.org/${MARKER}`;
  const rows = [
    'scientificName,informationWithheld,occurrenceID,eventDate,decimalLatitude,decimalLongitude,recordedBy,occurrenceRemarks,references,identificationVerificationStatus',
    `Bombina bombina,,${secret(1)},approved`,
    `Aglais io,Obscured,${secret(2)},approved`,
  ];
  await writeValue(context.db, 'importedFindKey', 'the same in both');
  await importFinds(context, await file('finds.csv', rows.join('\n')), {}, noProgress);
  const hidden = context.db.selectFrom('observations').select('id').where('sourceId', '=', `${MARKER}-1`);
  return (await hidden.executeTakeFirstOrThrow()).id;
}

export async function buildWorld(server, secret) {
  onDay('2026-07-01', 10);
  const names = ['Member', 'Admin', 'Reviewer', 'Neighbour', ...secrets.map(({ observer }) => observer)];
  const accounts = [];
  for (const name of names) accounts.push(await signUp(server.address, name));
  const [member, admin, reviewer, neighbour, firstObserver] = accounts;
  const observer = accounts[names.indexOf(secret.observer)];
  await grantRole(server.context.db, admin.user.id, 'admin');
  await grantRole(server.context.db, reviewer.user.id, 'reviewer');
  await member.put(`/blocked-members/${firstObserver.user.id}`);
  await hideSpecies(server.context, 'Bombina bombina');
  await publishAreas(server.context, 'test', [...areas, ...municipalities]);
  const sensitiveId = await member.speciesId('Bombina bombina');
  const approve = (find) => decide(reviewer, find, 'approved');

  await approve(await neighbour.report(onDay(PUBLIC_DATE, 10)));
  await neighbour.report(onDay(PUBLIC_DATE, 11));
  await ask(neighbour, onDay(PUBLIC_DATE, 12));

  const where = { lat: secret.lat, lon: secret.lon, note: `Ved ${MARKER}`, ...onDay(secret.date, 10) };
  const sensitive = await observer.report({ ...where, speciesId: sensitiveId, photoIds: [await observer.photoId()] });
  const byChoice = await observer.report({ ...where, hidePlace: true, photoIds: [await observer.photoId()] });
  const request = await ask(observer, where);
  const answered = await ask(observer, where);
  const imported = await seen(reviewer, { id: await importHiddenFinds(server, secret) });
  const telling = (await comment(observer, request, `It grows at ${MARKER}`)).body;
  await edit(observer, sensitive, { note: `Nord for ${MARKER}`, lat: secret.lat + 0.000_001 });
  await approve(sensitive);
  await approve(byChoice);

  onDay('2026-07-28', 10);
  await suggest(member, request, sensitiveId, 'A toad?');
  await suggest(member, answered, sensitiveId);
  onDay('2026-07-28', 11);
  await edit(observer, answered, { speciesId: sensitiveId });
  await comment(observer, request, 'Perhaps', { toMemberId: member.user.id });
  const finds = [sensitive, byChoice, request, imported];
  for (const { id } of finds) await neighbour.post(`/observations/${id}/flags`, { reason: 'other' });
  await reviewer.post(`/observations/${request.id}/flags`, {
    reason: 'private',
    entryId: telling.id,
    explanation: `It names ${MARKER}`,
  });
  onDay('2026-07-29', 10);
  return { member, admin, reviewer, observer, finds };
}

/** Parameters that look for one hidden find at one of the two secrets, without spelling out its point. */
export function samplesFor(find, secret) {
  const [lat, lon] = [secret.lat, secret.lon].map((degrees) => Number(degrees.toFixed(3)));
  const { id, atlasSquare, categoryGroupId: groupId } = find;
  const speciesId = find.speciesId ?? '1';
  const [areaId, municipalityId] = [areas, municipalities].map((all) => areaIdOf(all[secrets.indexOf(secret)]));
  return {
    ...{
      lat,
      lon,
      south: lat - 0.01,
      north: lat + 0.01,
      west: lon - 0.01,
      east: lon + 0.01,
      radiusM: 500,
      accuracyM: 8,
    },
    ...{ date: secret.date, from: secret.date, to: secret.date, days: 0, observedAt: `${secret.date}T08:00:00Z` },
    ...{
      speciesId,
      groupId,
      areaId,
      municipalityId,
      atlasSquare,
      code: atlasSquare,
      findId: id,
      version: find.version,
    },
    ...{ q: find.species?.scientificName ?? MARKER.slice(0, 6), limit: 1, format: 'csv', status: 'all' },
    ids: { observations: id, review: id, photos: find.photoIds[0] ?? id, species: speciesId, areas: areaId },
  };
}
