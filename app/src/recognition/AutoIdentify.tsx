import { type Focus, recognitionApi, SURE_CONFIDENCE } from '@feltbog/core/recognition/api';
import type { ListedSpecies } from '@feltbog/core/species/api';
import { allowsAutoId, type GroupId } from '@feltbog/core/species/groups';
import { type SpeciesSummary, summarize } from '@feltbog/core/species/species';
import { useQuery } from '@tanstack/react-query';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Column, Row, Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { SpeciesRow } from '../species-pages/SpeciesRow.tsx';
import { identifyPhoto } from './identify-photo.ts';
import { recognitionMessages } from './messages.ts';
import { SpotPicker } from './SpotPicker.tsx';

interface Props {
  groupId: GroupId;
  photoId: string | undefined;
  onChoose(species: SpeciesSummary, confidence: number): void;
  onAskMembers?(): void;
}

function Match({
  species,
  confidence,
  onChoose,
}: { species: ListedSpecies; confidence: number } & Pick<Props, 'onChoose'>) {
  const t = useMessages(recognitionMessages);
  const percent = confidence < 0.01 ? '< 1 %' : `${Math.floor(confidence * 100)} %`;
  const isSure = confidence >= SURE_CONFIDENCE;
  return (
    <Row>
      <Column grow>
        <SpeciesRow species={species}>
          <Row>
            <Badge label={isSure ? percent : `${percent} · ${t.uncertain}`} tone={isSure ? 'good' : 'warning'} />
          </Row>
        </SpeciesRow>
      </Column>
      <Button
        label={t.choose}
        aria-label={t.chooseSpecies(speciesLabel(species))}
        onPress={() => onChoose(summarize(species), confidence)}
      />
    </Row>
  );
}

function Recognition({ photoId, onChoose, onAskMembers }: Props & { photoId: string }) {
  const t = useMessages(recognitionMessages);
  const language = useLanguage();
  const [request, setRequest] = useState<{ at: number; focus?: Focus }>();
  const [pointing, setPointing] = useState(false);
  const { data, isFetching, isError } = useQuery({
    queryKey: ['recognition', photoId, request],
    queryFn: () => identifyPhoto(photoId, request?.focus),
    enabled: request !== undefined,
    staleTime: 'static',
    retry: false,
    meta: QUIET,
  });

  function identify(focus?: Focus) {
    setPointing(false);
    setRequest({ at: Date.now(), focus });
  }

  if (isFetching) return <Button label={t.looking} busy />;
  const askMembers = onAskMembers && request && <Button label={t.askMembers} icon={Users} onPress={onAskMembers} />;
  if (!data) {
    return (
      <Column gap="s">
        {isError && <Notice tone="warning" text={codeText('recognition_unavailable', language)} />}
        <Button label={t.autoIdentify} icon={ScanSearch} onPress={() => identify()} />
        {askMembers}
      </Column>
    );
  }
  return (
    <Section title={t.suggestions}>
      <Text variant="small" color="muted" role="status">
        {data.matches.length > 0 ? t.caution : t.nothing}
      </Text>
      {data.matches.map((match) => (
        <Match key={match.species.id} {...match} onChoose={onChoose} />
      ))}
      <Button label={t.point} icon={Crosshair} onPress={() => setPointing(true)} />
      {askMembers}
      {pointing && <SpotPicker uri={data.uri} onPick={identify} onClose={() => setPointing(false)} />}
    </Section>
  );
}

export function AutoIdentify({ photoId, ...props }: Props) {
  const t = useMessages(recognitionMessages);
  const isOffered = allowsAutoId(props.groupId);
  // Wakes the server's model while the member is still choosing a photo.
  useQuery({ ...routeQuery(recognitionApi.describe, {}), enabled: isOffered, meta: QUIET });
  if (!isOffered) return null;
  return photoId ? (
    <Recognition key={photoId} photoId={photoId} {...props} />
  ) : (
    <Notice icon={ScanSearch} text={t.needsPhoto} />
  );
}
