import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import type { FeatureCollection } from 'geojson';
import { feature as decodeTopology } from 'topojson-client';
import { readText } from '../../importing/text.ts';
import { OperatorError } from '../../operator-error.ts';
import { type AreaFile, type RawFeature, stemOf } from './feature.ts';
import { isAssumedCrs } from './projection.ts';

const MAX_DEPTH = 64;
/** A feature, or a whole TopoJSON file, has to be in memory at once. */
const MAX_VALUE_CHARACTERS = 100 * 1024 ** 2;

/** Every member that is read of a FeatureCollection, a Topology, a lone Feature or a bare geometry. */
const MEMBERS = ['type', 'name', 'crs', 'arcs', 'objects', 'transform', 'geometry', 'properties', 'coordinates'];

type Members = Record<string, unknown> & { crs?: { properties?: { name?: unknown; code?: unknown } } | null };

const crsOf = ({ crs }: Members) => (crs?.properties?.name ?? crs?.properties?.code)?.toString();

/** Gives each of a collection's features as soon as it has been read, and puts the other members in `members`. */
async function* parseFeatures(file: AreaFile, members: Members): AsyncGenerator<unknown> {
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({ paths: ['$.features.*', ...MEMBERS.map((name) => `$.${name}`)], keepStack: false });
  const features: unknown[] = [];
  let [depth, heldCharacters] = [0, 0];
  tokenizer.onToken = (parsed) => {
    if (parsed.token === TokenType.LEFT_BRACE || parsed.token === TokenType.LEFT_BRACKET) depth++;
    if (parsed.token === TokenType.RIGHT_BRACE || parsed.token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > MAX_DEPTH) throw new OperatorError(`${file.name} is nested more than ${MAX_DEPTH} levels deep.`);
    parser.write(parsed);
  };
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1) features.push(value);
    else members[String(key)] = value;
  };

  function write(text: string) {
    try {
      tokenizer.write(text);
    } catch (error) {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(`${file.name} is not valid JSON: ${(error as Error).message}`);
    }
  }

  for await (const text of readText(file)) {
    write(text);
    heldCharacters = features.length > 0 ? 0 : heldCharacters + text.length;
    if (heldCharacters > MAX_VALUE_CHARACTERS) {
      throw new OperatorError(`${file.name} has a feature or topology of more than 100 MB, which is the limit.`);
    }
    yield* features.splice(0);
  }
  if (!parser.isEnded) throw new OperatorError(`${file.name} is cut off: it ends in the middle of its JSON.`);
}

function* topologyLayers(file: AreaFile, members: Members): Generator<[string, unknown[]]> {
  const topology = members as unknown as Parameters<typeof decodeTopology>[0];
  try {
    for (const [name, object] of Object.entries(topology.objects)) {
      const decoded = decodeTopology(topology, object);
      yield [name, (decoded as FeatureCollection).features ?? [decoded]];
    }
  } catch {
    throw new OperatorError(`${file.name} is not valid TopoJSON: its objects do not fit its arcs.`);
  }
}

/** Reads GeoJSON and TopoJSON. */
export async function* readGeoJson(file: AreaFile): AsyncGenerator<RawFeature> {
  const members: Members = {};

  function toRaw(value: unknown, layer = typeof members.name === 'string' ? members.name : stemOf(file.name)) {
    const { properties, geometry } = (value ?? {}) as Partial<RawFeature>;
    return { layer, properties: properties ?? {}, geometry, crs: crsOf(members) };
  }

  let readWithoutCrs = false;
  for await (const feature of parseFeatures(file, members)) {
    readWithoutCrs ||= !crsOf(members);
    yield toRaw(feature);
  }
  if (readWithoutCrs && !isAssumedCrs(crsOf(members))) {
    throw new OperatorError(`${file.name} names ${crsOf(members)} only after its features. Move "crs" to the top.`);
  }

  if (members.type === 'Topology') {
    for (const [layer, features] of topologyLayers(file, members)) yield* features.map((one) => toRaw(one, layer));
  } else if (members.type === 'Feature') yield toRaw(members);
  else if (members.coordinates) yield toRaw({ geometry: members });
  else if (members.type !== 'FeatureCollection') {
    throw new OperatorError(`${file.name} is JSON, but neither GeoJSON nor TopoJSON: it has no geometry.`);
  }
}
