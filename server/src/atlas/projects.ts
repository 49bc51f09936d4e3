import type { AtlasProject } from '@feltbog/core/atlas/project';
import { flag } from '../database/columns.ts';
import type { Db } from '../database/database.ts';

export async function listProjects(db: Db): Promise<AtlasProject[]> {
  const rows = await db.selectFrom('atlasProjects').selectAll().execute();
  return rows
    .map((row) => ({ ...row, speciesGroupIds: JSON.parse(row.speciesGroupIds), active: row.active === 1 }))
    .sort((a, b) => a.name.localeCompare(b.name, 'da'));
}

export async function saveProject(db: Db, project: AtlasProject) {
  const row = { ...project, speciesGroupIds: JSON.stringify(project.speciesGroupIds), active: flag(project.active) };
  await db
    .insertInto('atlasProjects')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export const deleteProject = (db: Db, id: string) => db.deleteFrom('atlasProjects').where('id', '=', id).execute();
