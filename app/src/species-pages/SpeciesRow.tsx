import type { ListedSpecies } from '@feltbog/core/species/api';
import type { ReactNode } from 'react';
import { ListRow } from '../design/ListRow.tsx';
import { PhotoImage } from '../photos/PhotoImage.tsx';
import { GroupIcon } from '../species/GroupIcon.tsx';
import { SpeciesName } from '../species/SpeciesName.tsx';

const THUMBNAIL_SIZE = 56;

/** Opens the species' page. Its children go below the names. */
export function SpeciesRow({ species, children }: { species: ListedSpecies; children?: ReactNode }) {
  const thumbnail = species.thumbnailId ? (
    <PhotoImage
      id={species.thumbnailId}
      size="thumb"
      label=""
      style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
    />
  ) : (
    <GroupIcon groupId={species.groupId} size={THUMBNAIL_SIZE} />
  );
  return (
    <ListRow href={`/species/${species.id}`} leading={thumbnail}>
      <SpeciesName species={species} />
      {children}
    </ListRow>
  );
}
