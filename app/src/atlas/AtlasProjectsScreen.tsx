import { atlasApi } from '@feltbog/core/atlas/api';
import type { AtlasProject } from '@feltbog/core/atlas/project';
import { useQuery } from '@tanstack/react-query';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { routeQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { newId } from '../device/ids.ts';
import { useMessages } from '../language/messages.ts';
import { atlasMessages, projectMessages } from './messages.ts';
import { ProjectName } from './ProjectName.tsx';
import { ProjectSheet } from './ProjectSheet.tsx';

export function AtlasProjectsScreen() {
  const t = useMessages(projectMessages);
  const query = useQuery(routeQuery(atlasApi.allProjects, {}));
  const [editing, setEditing] = useState<AtlasProject>();
  const add = () => setEditing({ id: newId(), name: '', websiteUrlTemplate: '', speciesGroupIds: [], active: true });
  return (
    <Screen
      title={useMessages(atlasMessages).projects}
      footer={<Button grow kind="main" label={t.add} icon={Plus} onPress={add} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <Column gap="none">
            {items.length === 0 && <EmptyState icon={Grid3x3} title={t.none} />}
            {items.map((project) => (
              <ListRow
                key={project.id}
                onPress={() => setEditing(project)}
                trailing={
                  <Row>
                    {!project.active && <Badge label={t.inactive} />}
                    <Icon glyph={Pencil} color="muted" />
                  </Row>
                }
              >
                <ProjectName project={project} />
                <Text variant="small" color="link" numberOfLines={1}>
                  {project.websiteUrlTemplate}
                </Text>
              </ListRow>
            ))}
          </Column>
        )}
      </QueryView>
      {editing && <ProjectSheet project={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
