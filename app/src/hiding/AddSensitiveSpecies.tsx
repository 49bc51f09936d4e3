import { hidingApi } from '@feltbog/core/hiding/api';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { useMessages } from '../language/messages.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import { hidingMessages } from './messages.ts';

/** A common species has many finds to hide. */
const HIDING_TIMEOUT_MS = 300_000;

export function AddSensitiveSpecies() {
  const t = useMessages(hidingMessages);
  const [species, setSpecies] = useState<SpeciesSummary | null>(null);
  const add = useMutation({
    mutationFn: ({ id }: SpeciesSummary) =>
      api(hidingApi.add, { body: { speciesId: id }, timeoutMs: HIDING_TIMEOUT_MS }),
    onSuccess: () => setSpecies(null),
    onSettled: () => refreshRoutes(hidingApi.list),
  });
  return (
    <Section title={t.add}>
      <SpeciesPicker value={species} onChange={setSpecies} />
      {species && (
        <>
          <Notice tone="warning" text={t.hideWarning} />
          <Button kind="main" label={t.hide} icon={EyeOff} busy={add.isPending} onPress={() => add.mutate(species)} />
        </>
      )}
      {add.isSuccess && !species && (
        <Notice tone="good" text={t.added(speciesLabel(add.variables), add.data.newlyHidden)} />
      )}
    </Section>
  );
}
