import { projectLink } from '@feltbog/core/atlas/project';
import type { SquareNames } from '@feltbog/core/atlas/square-names';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Section } from '../design/layout.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { atlasMessages } from './messages.ts';
import { ProjectName } from './ProjectName.tsx';
import { useAtlasProjects } from './stored-projects.ts';

export function ProjectLinks({ names }: { names: SquareNames }) {
  const t = useMessages(atlasMessages);
  return (
    <Section title={t.projects}>
      <QueryView query={useAtlasProjects()}>
        {(projects) => (
          <Column gap="none">
            {projects.length === 0 && <Text color="muted">{t.noProjects}</Text>}
            {projects.map((project) => (
              <ListRow
                key={project.id}
                onPress={() => Linking.openURL(projectLink(project.websiteUrlTemplate, names)).catch(toastError)}
                trailing={<Icon glyph={ExternalLink} color="muted" />}
              >
                <ProjectName project={project} />
              </ListRow>
            ))}
          </Column>
        )}
      </QueryView>
    </Section>
  );
}
