import { test } from 'vitest';
import { plainPhoto } from '../../server/test/support/client.ts';
import { startServer } from '../../server/test/support/server.ts';
import { runSchedule } from './support/schedule.ts';

const SCHEDULES = Number(process.env.SCHEDULES ?? 60);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SCHEDULES_PER_MEMBER = 100;

test(`${SCHEDULES} random schedules lose, double and revive nothing`, { timeout: SCHEDULES * 5000 }, async () => {
  const world = { server: await startServer(), jpeg: await plainPhoto(8, 8), tally: {} };
  for (let index = 0; index < SCHEDULES; index++) {
    if (index % SCHEDULES_PER_MEMBER === 0) world.member = await world.server.member();
    await runSchedule(FIRST_SEED + index, world).catch((error) => {
      error.message = `Seed ${FIRST_SEED + index}: ${error.message}`;
      throw error;
    });
  }
  if (process.env.SCHEDULES) console.log(world.tally);
});
