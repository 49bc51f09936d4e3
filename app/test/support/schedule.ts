// One random day of one member with two devices, checked against a model of what the member meant.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fieldsOf } from '../../src/outbox/find-fields.ts';
import { newFields, startOutbox } from './outbox.ts';

const STEPS = 24;
const MAX_FINDS = 3;
const FIELDS = ['note', 'count'];

function seeded(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
}

function memoryStorage() {
  const entries = new Map();
  const photos = new Map();
  const read = (key) => (entries.has(key) ? JSON.parse(entries.get(key)) : undefined);
  return {
    get: async (key) => read(key),
    list: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).map(read),
    async update(key, change) {
      const value = change(read(key));
      if (value === undefined) entries.delete(key);
      else entries.set(key, JSON.stringify(value));
      return value;
    },
    putPhoto: async (id, jpeg) => void photos.set(id, jpeg),
    readPhoto: async (id) => (photos.has(id) ? new Blob([photos.get(id)]) : undefined),
    removePhoto: async (id) => void photos.delete(id),
  };
}

/** Every value written is unique. It may vanish only if the member saw it and replaced it, or chose against it. */
function createModel() {
  let serial = 1;
  return {
    finds: new Map(),
    nextValue: (field) => (field === 'count' ? ++serial : `note ${++serial}`),
    add(id, fields) {
      const live = Object.fromEntries(FIELDS.map((field) => [field, new Set([fields[field]])]));
      this.finds.set(id, { live, photos: new Set(fields.photoIds), added: fields.photoIds.length, deleted: false });
    },
  };
}

export async function runSchedule(seed, { server, member, jpeg, tally }) {
  const random = seeded(seed);
  const chance = (share) => random() < share;
  const pick = (items) => items[Math.floor(random() * items.length)];
  const model = createModel();
  const delayed = [];
  const countStored = async () =>
    (await server.context.db.selectFrom('observations').select('id').where('ownerId', '=', member.user.id).execute())
      .length;
  const storedBefore = await countStored();
  let calm = false;
  let nested = false;
  const note = (event) => {
    tally[event] = (tally[event] ?? 0) + 1;
  };

  async function meanwhile() {
    if (calm || nested || !chance(0.2)) return;
    nested = true;
    await step();
    nested = false;
  }

  async function link(_request, deliver) {
    note('requests');
    await meanwhile();
    const fate = calm ? 1 : random();
    if (fate < 0.08) note('dropped requests');
    else if (fate < 0.14) delayed.push(deliver);
    else if (fate < 0.18) return { status: pick([429, 500, 503]), text: '' };
    else {
      const answer = await deliver();
      await meanwhile();
      if (fate >= 0.32) return answer;
      note('dropped replies');
    }
    throw new Error('No answer');
  }

  function createDevice() {
    const storage = memoryStorage();
    const open = (options) => startOutbox({ address: server.address, member, storage, link, ...options });
    return { storage, open, app: open(), form: undefined };
  }
  const devices = [createDevice(), createDevice()];

  /** Each round is a start of the app of its own, which may die at any read or write. Two at once are two tabs. */
  async function send(device) {
    let left = chance(0.25) ? Math.floor(random() * 25) : Number.POSITIVE_INFINITY;
    const mortal =
      (call) =>
      async (...input) => {
        if (left === 0) note('crashes');
        if (left-- <= 0) throw new Error('Killed');
        return call(...input);
      };
    const storage = Object.fromEntries(Object.entries(device.storage).map(([name, call]) => [name, mortal(call)]));
    await device.open({ storage, link: mortal(link) }).send();
  }

  async function newPhoto(device) {
    const id = randomUUID();
    await device.app.addPhoto(id, jpeg);
    return id;
  }

  const queuedOn = async (device, id) => (await device.app.read.queued()).find((find) => find.id === id);

  async function look(device) {
    const id = pick([...model.finds.keys()]);
    if (!id) return undefined;
    if ((await queuedOn(device, id)) || chance(0.3)) return device.app.shown(id);
    const { status, body } = await member.get(`/observations/${id}`);
    return status === 200 ? body : undefined;
  }

  async function report(device) {
    if (model.finds.size >= MAX_FINDS) return;
    const photoIds = chance(0.2) ? [await newPhoto(device)] : [];
    const fields = newFields({ note: model.nextValue('note'), count: model.nextValue('count'), photoIds });
    const id = randomUUID();
    await device.app.create(id, fields);
    model.add(id, fields);
    note('finds');
  }

  async function edit(device) {
    const shown = device.form ?? (await look(device));
    device.form = undefined;
    if (!shown) return;
    const meant = model.finds.get(shown.id);
    const field = pick(FIELDS);
    const changes = { [field]: model.nextValue(field) };
    if (chance(0.1) && meant.added < 5) {
      changes.photoIds = [...shown.photoIds, await newPhoto(device)];
      meant.photos.add(changes.photoIds.at(-1));
      meant.added++;
    } else if (chance(0.2)) {
      changes.photoIds = shown.photoIds.slice(1);
      meant.photos.delete(shown.photoIds[0]);
    }
    const queued = await queuedOn(device, shown.id);
    if (queued && queued.wanted[field] !== queued.base?.[field]) meant.live[field].delete(queued.wanted[field]);
    meant.live[field].delete(shown[field]);
    meant.live[field].add(changes[field]);
    await device.app.edit(shown, changes);
    note('edits');
  }

  async function remove(device) {
    const shown = chance(0.35) && (await look(device));
    if (!shown) return;
    await device.app.remove(shown);
    model.finds.get(shown.id).deleted = true;
    note('deletes');
  }

  async function answerQuestions({ app }) {
    for (const { id, clashes, refusal, base, wanted } of await app.read.queued()) {
      const meant = model.finds.get(id);
      for (const field of clashes) {
        const keep = pick(['mine', 'theirs']);
        meant.live[field].delete((keep === 'mine' ? fieldsOf(base) : wanted)[field]);
        await app.settle(id, field, keep);
        note('conflicts');
      }
      if (!refusal) continue;
      // A form that was left open may name a find that has been deleted since; nothing else is ever refused.
      expect({ refusal, deleted: meant.deleted }).toEqual({ refusal: 'observation_deleted', deleted: true });
      await app.discard(id);
    }
    await app.retryAll();
  }

  async function openForm(device) {
    device.form = await look(device);
  }

  async function deliverLate() {
    if (delayed.length === 0) return;
    await delayed.splice(Math.floor(random() * delayed.length), 1)[0]();
    note('late requests');
  }

  const actions = [report, edit, edit, edit, openForm, remove, send, send, send, answerQuestions, deliverLate];
  const step = () => pick(actions)(pick(devices));

  await report(devices[0]);
  for (let count = 0; count < STEPS; count++) await step();

  calm = true;
  const unsent = async () => (await Promise.all(devices.map(({ app }) => app.read.queued()))).flat();
  for (let round = 0; round < 10 && (await unsent()).length > 0; round++) {
    for (const device of devices) {
      await answerQuestions(device);
      await device.app.send();
    }
  }
  while (delayed.length > 0) await deliverLate();

  expect(await unsent()).toEqual([]);
  for (const [id, { deleted, live, photos }] of model.finds) {
    const { status, body } = await member.get(`/observations/${id}`);
    expect(status, 'lost or revived').toBe(deleted ? 404 : 200);
    if (deleted) continue;
    for (const field of FIELDS) expect([...live[field]], field).toEqual([body[field]]);
    expect(body.photoIds.toSorted()).toEqual([...photos].sort());
  }
  const kept = [...model.finds.values()].filter(({ deleted }) => !deleted);
  expect((await countStored()) - storedBefore, 'doubled').toBe(kept.length);
}
