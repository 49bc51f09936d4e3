import type { ListedSpecies } from '@feltbog/core/species/api';
import type { ReactNode } from 'react';
import { ListRow } from '../design/ListRow.tsx';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { SpeciesName } from '../species/SpeciesName.tsx';

const THUMBNAIL_SIZE = 56;

/** Opens the species' page. Its children go below the names. */
export function SpeciesRow({ species, children }: { species: ListedSpecies; children?: ReactNode }) {
  const thumbnail = <Thumbnail photoId={species.thumbnailId} groupId={species.groupId} size={THUMBNAIL_SIZE} />;
  return (
    <ListRow href={`/species/${species.id}`} leading={thumbnail}>
      <SpeciesName species={species} />
      {children}
    </ListRow>
  );
}
