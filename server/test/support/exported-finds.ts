import { storeFinds } from './stored-finds.ts';

/** Makes these the only finds, by default approved peacock butterflies in Aarhus. Gives their ids. */
export async function replaceFinds({ context }, finds) {
  await context.db.deleteFrom('observations').execute();
  const rows = await storeFinds(
    context,
    finds.map(({ observedAt = '2026-07-14T10:30:00Z', ...changes }) => {
      const instant = Date.parse(observedAt);
      const times = { observedAt: instant, createdAt: instant, updatedAt: instant };
      return { status: 'approved', license: 'CC BY 4.0', ...times, ...changes };
    }),
  );
  return rows.map(({ id }) => id);
}
