/** Stores an open request, and gives it. */
export const ask = async (owner, changes = {}) =>
  owner.report({ speciesId: undefined, categoryGroupId: 'plants', photoIds: [await owner.photoId()], ...changes });

export const suggest = (helper, find, speciesId, comment?) =>
  helper.post(`/observations/${find.id}/suggestions`, { speciesId, comment });

export const comment = (author, find, text, more = {}) =>
  author.post(`/observations/${find.id}/comments`, { text, ...more });

export const seen = async (viewer, find) => (await viewer.get(`/observations/${find.id}`)).body;

export const discussion = async (viewer, find) => (await viewer.get(`/observations/${find.id}/discussion`)).body;

export const edit = async (owner, find, changes) =>
  (await owner.patch(`/observations/${find.id}`, { version: (await seen(owner, find)).version, ...changes })).body;

export const decide = async (reviewer, find, status, rejectReason?) =>
  (await reviewer.put(`/review/${find.id}`, { version: (await seen(reviewer, find)).version, status, rejectReason }))
    .body;

export const notices = async (member, find?) =>
  (await member.get('/inbox')).body.items.filter((notice) => !find || notice.find?.id === find.id);

/** Every item of a list, read one short page at a time. */
export async function everyPage(viewer, path) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await viewer.get(`${path}${path.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
