import { AREA_TYPES, type AreaKind, typeOfKind } from '@feltbog/core/areas/area';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import type { Position } from 'geojson';
import { OperatorError } from '../operator-error.ts';
import { type Fields, isInForce, officialLayerOf, textOf } from './official-layers.ts';
import type { NewArea } from './publish.ts';
import type { RawFeature } from './reading/feature.ts';
import { DamagedGeometry, readPolygons } from './reading/polygons.ts';
import { ringConverter } from './reading/projection.ts';
import type { Tally } from './tally.ts';

const USUAL_NAME_FIELDS = ['navn', 'name'];
const MAX_NAME_LENGTH = 300;

export interface Choices {
  /** The file's name, which can tell one official layer from another. */
  title: string;
  kind?: AreaKind;
  nameField?: string;
}

/** With room for the marine areas far out in the North Sea. */
const isAroundDenmark = ([lon = 0, lat = 0]: Position) => lon > 2 && lon < 18 && lat > 53 && lat < 60;

function chooseKind(chosen: AreaKind | undefined, official: AreaKind | undefined): AreaKind | undefined {
  const isFinerThanChosen = official && official !== 'municipality' && typeOfKind(official) === chosen;
  return isFinerThanChosen ? official : (chosen ?? official);
}

/** Gives the area, or why the feature is left out. */
function toArea({ layer, properties }: RawFeature, polygons: Position[][][], choices: Choices) {
  const coordinates = polygons.filter(([outer = []]) => outer.length >= 3);
  if (coordinates.length === 0) return 'without a polygon';
  if (!coordinates.every((rings) => rings.every((ring) => ring.every(isAroundDenmark)))) return 'outside Denmark';

  const fields: Fields = new Map(Object.entries(properties).map(([name, value]) => [name.trim().toLowerCase(), value]));
  const official = officialLayerOf(fields, `${layer} ${choices.title}`);
  const kind = chooseKind(choices.kind, official?.kind);
  if (!kind) return 'of an unknown type';
  if (official && !isInForce(fields)) return 'not in force';

  const nameFields = choices.nameField
    ? [choices.nameField.toLowerCase()]
    : (official?.nameFields ?? USUAL_NAME_FIELDS);
  const given = textOf(fields, ...nameFields)
    ?.slice(0, MAX_NAME_LENGTH)
    .toWellFormed();
  const name = given ?? areaKindNames[kind].da;
  // Features that share a name are one area, but "Mose" is no name.
  const fallbackKey = given && kind !== 'paragraph3' ? name : coordinates[0]?.[0]?.slice(0, 3).join(' ');
  const key = (given && official?.keyOf?.(fields, name)) || fallbackKey;
  return { area: { kind, name, key, geometry: { type: 'MultiPolygon', coordinates } } satisfies NewArea, given };
}

function describeFields(examples: Map<string, RawFeature['properties']>): string {
  const describe = ([name, value]: [string, unknown]) => `\n  ${name}: ${JSON.stringify(value ?? null).slice(0, 60)}`;
  return [...examples]
    .map(([layer, fields]) => `\nThe fields of ${layer}:${Object.entries(fields).map(describe).join('') || ' none'}`)
    .join('');
}

function assertUsable(tally: Tally, { nameField }: Choices, hasNames: boolean, fields: string) {
  if (tally.areaIds.size === 0 && tally.skipped.has('of an unknown type')) {
    const types = [...AREA_TYPES, 'municipality'].join(', ');
    throw new OperatorError(`This is not a known official layer. Give --type (${types}) and --name-field.${fields}`);
  }
  if (tally.areaIds.size === 0) {
    throw new OperatorError(`There are no areas to import. Features: ${tally.describeSkipped() || 'none'}.`);
  }
  if (!hasNames && !tally.areaIds.has('paragraph3')) {
    const fault = nameField
      ? `No feature has a name in the field ${nameField}.`
      : 'No field is known to hold the names.';
    throw new OperatorError(`${fault} Choose one with --name-field.${fields}`);
  }
}

/** Turns a source's features into areas. It fails at the end if they gave none, so that the old ones stay. */
export async function* interpretFeatures(features: AsyncIterable<RawFeature>, choices: Choices, tally: Tally) {
  const converters = new Map<string | undefined, ReturnType<typeof ringConverter>>();
  const examples = new Map<string, RawFeature['properties']>();
  let hasNames = false;

  function polygonsIn({ geometry, crs }: RawFeature) {
    const toDegrees = converters.get(crs) ?? ringConverter(crs);
    converters.set(crs, toDegrees);
    try {
      return readPolygons(geometry, toDegrees);
    } catch (error) {
      if (!(error instanceof DamagedGeometry)) throw error;
      throw new OperatorError(`Feature ${tally.features} has coordinates that are damaged, or not numbers in rings.`);
    }
  }

  for await (const feature of features) {
    tally.features++;
    const polygons = polygonsIn(feature);
    if (polygons.length > 0 && !examples.has(feature.layer)) examples.set(feature.layer, feature.properties);
    const outcome = toArea(feature, polygons, choices);
    if (typeof outcome === 'string') {
      tally.skip(outcome);
      continue;
    }
    if (outcome.given) hasNames = true;
    else tally.unnamed++;
    tally.add(outcome.area);
    yield outcome.area;
  }
  assertUsable(tally, choices, hasNames, describeFields(examples));
}
