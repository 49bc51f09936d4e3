import { Problem } from '@feltbog/core/api/problem';
import { speciesPagesApi } from '@feltbog/core/species-pages/api';
import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { routeQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { useDeviceNames } from '../name-list/device-names.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { Classification } from './Classification.tsx';
import { Description } from './Description.tsx';
import { Distribution } from './Distribution.tsx';
import { speciesMessages } from './messages.ts';
import { Season } from './Season.tsx';
import { SpeciesPhotos } from './SpeciesPhotos.tsx';
import { StatusBadges } from './StatusBadges.tsx';

function Page({ species }: { species: SpeciesPage }) {
  const t = useMessages(speciesMessages);
  const classifiesFirst = useIsDesk() && species.findCount > 0;
  const isFungus = species.groupId === 'fungi' || species.groupId === 'lichens';
  return (
    <SideBySide
      first={
        <>
          <SpeciesPhotos photos={species.photos} />
          <Column gap="s">
            <Text variant="title" italic selectable>
              {species.scientificName}
            </Text>
            <StatusBadges species={species} />
            {isFungus && <Notice tone="warning" text={t.doNotEat} />}
          </Column>
          <Description species={species} />
          {classifiesFirst && <Classification species={species} />}
        </>
      }
      second={
        <>
          <Distribution species={species} />
          <Season weeks={species.weeks} />
          {!classifiesFirst && <Classification species={species} />}
        </>
      }
    />
  );
}

export function SpeciesScreen() {
  const t = useMessages(speciesMessages);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(routeQuery(speciesPagesApi.get, { params: { id } }));
  // Reporting works without signal, so the button stays when only the page is out of reach.
  const isUnknown = query.error instanceof Problem && query.error.status < 500;
  const held = useDeviceNames(query.isError && !isUnknown).species.find((species) => species.id === id);
  const named = query.data ?? held;
  const report = { pathname: '/report', params: { speciesId: query.data?.id ?? id } };
  return (
    <Screen
      title={named ? speciesLabel(named) : t.species}
      width="wide"
      footer={!isUnknown && <Button grow kind="main" label={t.report} icon={Plus} href={report} />}
    >
      <QueryView query={query}>{(species) => <Page key={species.id} species={species} />}</QueryView>
    </Screen>
  );
}
