import type { AccountTables } from '../accounts/tables.ts';
import type { HidingTables } from '../hiding/tables.ts';
import type { InstallationTables } from '../installation/tables.ts';
import type { ObservationTables } from '../observations/tables.ts';
import type { PhotoTables } from '../photos/tables.ts';
import type { SpeciesTables } from '../species/tables.ts';

export interface Schema
  extends InstallationTables,
    AccountTables,
    SpeciesTables,
    ObservationTables,
    PhotoTables,
    HidingTables {}
