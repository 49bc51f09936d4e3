import { Problem, validate } from '@feltbog/core/api/problem';
import { AreaId } from '@feltbog/core/areas/area';
import { FindFilter } from '@feltbog/core/exports/filter';
import { foldNames } from '@feltbog/core/species/name-folding';
import * as v from 'valibot';
import { askAreas } from '../areas/area-index.ts';
import { requireSpecies } from '../cli/species-name.ts';
import type { Context } from '../context.ts';
import { OperatorError } from '../operator-error.ts';
import { type Selection, selectFinds } from './selection.ts';

type FilterOption = 'species' | 'group' | 'area' | 'municipality' | 'square' | 'from' | 'to' | 'redList' | 'origin';

export type ExportOptions = Partial<Record<FilterOption, string>> & { status: string; exactPlaces?: boolean };

const OPTION_OF_FIELD: Record<string, string> = {
  speciesId: 'species',
  areaId: 'area',
  municipalityId: 'municipality',
  atlasSquare: 'square',
};

const MAX_SUGGESTIONS = 10;

async function speciesIdNamed(context: Context, name: string): Promise<string> {
  const catalog = await context.catalog();
  return (catalog.byId(name) ?? requireSpecies(catalog, name)).id;
}

async function areaIdNamed(context: Context, name: string, option: 'area' | 'municipality'): Promise<string> {
  if (v.safeParse(AreaId, name).success) return name;
  const similar = (await askAreas(context, ({ search }) => search({ q: name, limit: 200 }))).filter(
    ({ kind }) => (kind === 'municipality') === (option === 'municipality'),
  );
  const [only, ...others] = similar.filter((area) => foldNames(area.name) === foldNames(name.trim()));
  if (only && others.length === 0) return only.id;
  const lines = similar.slice(0, MAX_SUGGESTIONS).map(({ id, kind, name }) => `\n  ${id}  ${name} (${kind})`);
  const hint = lines.length > 0 ? ` Give one of these ids:${lines.join('')}` : '';
  throw new OperatorError(`"${name}" is not the name of exactly one ${option}.${hint}`);
}

/** The command line takes names where the API takes ids. */
export async function selectByOptions(context: Context, options: ExportOptions): Promise<Selection> {
  const { species, group, area, municipality, square, exactPlaces = false, ...sameNames } = options;
  const filter = {
    ...sameNames,
    speciesId: species && (await speciesIdNamed(context, species)),
    groupId: group,
    areaId: area && (await areaIdNamed(context, area, 'area')),
    municipalityId: municipality && (await areaIdNamed(context, municipality, 'municipality')),
    atlasSquare: square,
  };
  try {
    return await selectFinds(context, validate(FindFilter, filter), exactPlaces);
  } catch (error) {
    if (!(error instanceof Problem && error.field)) throw error;
    throw new OperatorError(`--${OPTION_OF_FIELD[error.field] ?? error.field}: ${error.message}`);
  }
}
