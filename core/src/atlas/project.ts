import * as v from 'valibot';
import { Text } from '../api/schemas.ts';
import { GroupId, SPECIES_GROUP_IDS } from '../species/groups.ts';
import type { SquareNames } from './square-names.ts';

/** A project's address for a square. Its template may hold `{code}`, `{ddkn}` and `{mgrs}`. */
export const projectLink = (template: string, names: SquareNames) =>
  template.replace(/\{(code|ddkn|mgrs)\}/g, (_, name: keyof SquareNames) => names[name]);

export const EXAMPLE_SQUARE: SquareNames = { code: '32U72617', ddkn: '10km_617_72', mgrs: 'UB47' };

const isWebAddress = (address: string) =>
  /^https?:\/\/[^\s/]+\S*$/i.test(address) && v.is(v.pipe(v.string(), v.url()), address);

export const ProjectFields = v.object({
  name: v.pipe(Text, v.trim(), v.nonEmpty('required'), v.maxLength(100, 'too_long')),
  websiteUrlTemplate: v.pipe(
    Text,
    v.trim(),
    v.maxLength(500, 'too_long'),
    v.check(isWebAddress, 'project_link_invalid'),
    v.check((template) => !/[{}]/.test(projectLink(template, EXAMPLE_SQUARE)), 'project_placeholder_unknown'),
  ),
  speciesGroupIds: v.pipe(v.array(GroupId), v.maxLength(SPECIES_GROUP_IDS.length, 'too_long')),
  active: v.boolean(),
});

export const AtlasProject = v.object({ id: v.string(), ...ProjectFields.entries });
export type AtlasProject = v.InferOutput<typeof AtlasProject>;
