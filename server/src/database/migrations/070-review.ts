import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

const RARE_ORCHIDS = [
  'Anacamptis morio',
  'Anacamptis pyramidalis',
  'Cephalanthera longifolia',
  'Cephalanthera rubra',
  'Cypripedium calceolus',
  'Epipogium aphyllum',
  'Herminium monorchis',
  'Liparis loeselii',
  'Neotinea ustulata',
  'Ophrys apifera',
  'Ophrys insectifera',
  'Orchis militaris',
  'Pseudorchis albida',
  'Spiranthes spiralis',
];

const DISTURBANCE_PRONE_BIRDS = [
  'Aegolius funereus',
  'Aquila chrysaetos',
  'Athene noctua',
  'Bubo bubo',
  'Ciconia nigra',
  'Circus pygargus',
  'Falco peregrinus',
  'Gelochelidon nilotica',
  'Haliaeetus albicilla',
  'Merops apiaster',
  'Pandion haliaetus',
  'Tyto alba',
];

const IN_QUEUE = `status = 'identified' and "sourceName" is null`;
const LANE = '"doubtLevel", "hasPhoto", "createdAt", id, "ownerId"';

export const up: Migration = async (db) => {
  await runStatements(
    db,
    `
    alter table observations add column doubts text;
    alter table observations add column "doubtLevel" smallint not null default 0;
    alter table observations add column "hasPhoto" smallint not null default 0;
    alter table observations add column "assessedVersion" integer not null default 0;
    create index "reviewQueue" on observations (${LANE}) where ${IN_QUEUE};
    create index "reviewQueueByGroup" on observations ("groupId", ${LANE}) where ${IN_QUEUE};
    create index "reviewQueueBySpecies" on observations ("speciesId", ${LANE}) where ${IN_QUEUE};
    create index "reviewQueueUnassessed" on observations ("createdAt", id)
      where ${IN_QUEUE} and "assessedVersion" < version;
    create index "observationsByOwnerAndDay" on observations ("ownerId", "observedOn", "speciesId")
      where "ownerId" is not null;

    alter table "sensitiveSpecies" add column seeded smallint not null default 0
    `,
  );
  await db
    .insertInto('sensitiveSpecies')
    .values(
      [...RARE_ORCHIDS, ...DISTURBANCE_PRONE_BIRDS].map((scientificName) => ({
        scientificName,
        addedAt: Date.now(),
        seeded: 1,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};
