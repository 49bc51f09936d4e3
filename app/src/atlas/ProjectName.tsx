import type { AtlasProject } from '@feltbog/core/atlas/project';
import { groupName } from '@feltbog/core/species/groups';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { projectMessages } from './messages.ts';

export function ProjectName({ project }: { project: AtlasProject }) {
  const t = useMessages(projectMessages);
  const language = useLanguage();
  return (
    <Column gap="none">
      <Text variant="strong">{project.name}</Text>
      <Text variant="small" color="muted">
        {project.speciesGroupIds.map((id) => groupName(id)[language]).join(', ') || t.allGroups}
      </Text>
    </Column>
  );
}
