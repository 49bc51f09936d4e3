import type { LifeStage } from '@feltbog/core/observations/fields';
import type { TimePrecision } from '@feltbog/core/observations/observation';
import type { PositionSource } from '@feltbog/core/observations/position';
import type { Status } from '@feltbog/core/observations/status';
import type { GroupId } from '@feltbog/core/species/groups';
import type { Flag, Instant } from '../database/columns.ts';

export interface ObservationRow {
  id: string;
  /** Null for an imported find. */
  ownerId: string | null;
  speciesId: number | null;
  /** The species' group, or the chosen category when there is no species. */
  groupId: GroupId;
  status: Status;
  rejectReason: string | null;
  observedAt: Instant;
  timePrecision: TimePrecision;
  lat: number;
  lon: number;
  accuracyM: number | null;
  positionSource: PositionSource | null;
  count: number | null;
  lifeStage: LifeStage | null;
  note: string | null;
  /** The owner's own choice. */
  hidePlace: Flag;
  /** Whether the find is hidden, for that or any other reason. */
  hidden: Flag;
  sourceName: string | null;
  sourceId: string | null;
  sourceLink: string | null;
  license: string | null;
  atlasSquare: string;
  /** The Danish date, YYYY-MM-DD. */
  observedOn: string;
  /** Null when the day is unknown. */
  calendarDay: number | null;
  /** Null when the day is unknown. */
  week: number | null;
  /** Null when place or day is too uncertain for the nearby query and area filters. */
  cell: number | null;
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ObservationEventRow {
  observationId: string;
  /** The version that the event made. */
  version: number;
  kind: 'edited' | 'reviewed' | 'moderated';
  actorId: string | null;
  editId: string | null;
  /** JSON: `{field: [before, after]}`. It holds true positions. */
  changes: string;
  createdAt: Instant;
}

export interface ObservationsTables {
  observations: ObservationRow;
  deletedObservations: { id: string; deletedAt: Instant };
  observationEvents: ObservationEventRow;
}
