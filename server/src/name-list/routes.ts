import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { nameListApi } from '@feltbog/core/name-list/api';
import { encodeNameList } from '@feltbog/core/name-list/format';
import type { NamedSpecies } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { watchRankedSpecies } from '../species-pages/ranked-species.ts';

/** Compressed once and hard, since every device fetches it, some over a poor link. */
async function pack(version: string, ranked: NamedSpecies[]) {
  const identity = Buffer.from(JSON.stringify(encodeNameList(version, ranked)));
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    promisify(gzip)(identity),
  ]);
  return { br, gzip: gzipped, identity };
}

export function nameListRoutes(context: Context) {
  const rankedSpecies = watchRankedSpecies(context);
  const packed = new WeakMap<NamedSpecies[], ReturnType<typeof pack>>();
  return [
    handle(nameListApi.download, async ({ request, reply }) => {
      const { catalog, species } = await rankedSpecies();
      const forms = packed.get(species) ?? pack(catalog.version, species);
      packed.set(species, forms);
      const encoding = (['br', 'gzip'] as const).find((name) => request.headers['accept-encoding']?.includes(name));
      if (encoding) reply.header('content-encoding', encoding);
      return (await forms)[encoding ?? 'identity'];
    }),
  ];
}
