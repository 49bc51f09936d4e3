import type { GroupId } from '@feltbog/core/species/groups';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import type { ReactNode } from 'react';

export const AutoIdentify = (_props: {
  groupId: GroupId;
  photoId: string | undefined;
  onChoose(species: SpeciesSummary, confidence: number): void;
  onAskMembers?(): void;
}): ReactNode => null;
