import type { Flag } from '../database/columns.ts';

export interface AtlasProjectRow {
  id: string;
  name: string;
  websiteUrlTemplate: string;
  /** JSON. */
  speciesGroupIds: string;
  active: Flag;
}

export interface AtlasTables {
  atlasProjects: AtlasProjectRow;
}
