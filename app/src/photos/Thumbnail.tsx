import type { GroupId } from '@feltbog/core/species/groups';
import { GroupIcon } from '../species/GroupIcon.tsx';
import { PhotoImage } from './PhotoImage.tsx';

/** Leads a row: its photo, or else its group's icon. */
export function Thumbnail({ photoId, groupId, size }: { photoId?: string; groupId: GroupId; size: number }) {
  if (!photoId) return <GroupIcon groupId={groupId} size={size} />;
  return <PhotoImage id={photoId} size="thumb" label="" style={{ width: size, height: size }} />;
}
