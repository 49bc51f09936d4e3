import type { AccountsTables } from '../accounts/tables.ts';
import type { AreasTables } from '../areas/tables.ts';
import type { AtlasTables } from '../atlas/tables.ts';
import type { FiguresTables } from '../figures/tables.ts';
import type { HidingTables } from '../hiding/tables.ts';
import type { IdentificationTables } from '../identification/tables.ts';
import type { ImportedFindsTables } from '../imported-finds/tables.ts';
import type { InboxTables } from '../inbox/tables.ts';
import type { InstallationTables } from '../installation/tables.ts';
import type { ModerationTables } from '../moderation/tables.ts';
import type { ObservationsTables } from '../observations/tables.ts';
import type { OperationsTables } from '../operations/tables.ts';
import type { PhotosTables } from '../photos/tables.ts';
import type { ProfileTables } from '../profile/tables.ts';
import type { RecognitionTables } from '../recognition/tables.ts';
import type { SpeciesTables } from '../species/tables.ts';
import type { SpeciesPagesTables } from '../species-pages/tables.ts';

export interface Schema
  extends InstallationTables,
    AccountsTables,
    SpeciesTables,
    ObservationsTables,
    PhotosTables,
    FiguresTables,
    HidingTables,
    AreasTables,
    AtlasTables,
    SpeciesPagesTables,
    IdentificationTables,
    InboxTables,
    ModerationTables,
    RecognitionTables,
    ProfileTables,
    OperationsTables,
    ImportedFindsTables {}
