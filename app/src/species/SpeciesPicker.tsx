import { MAX_SEARCH_LENGTH } from '@feltbog/core/species/api';
import { foldNames } from '@feltbog/core/species/name-folding';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Chip } from '../design/Chip.tsx';
import { Field } from '../design/Field.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Flexible, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { TextField } from '../design/TextField.tsx';
import { useInstallation } from '../installation/installation.ts';
import { defineMessages, useMessages } from '../language/messages.ts';
import { GroupIcon } from './GroupIcon.tsx';
import { SpeciesName, speciesLabel } from './SpeciesName.tsx';
import { useSpeciesSearch } from './use-species-search.ts';

const messages = defineMessages({
  en: {
    species: 'Species',
    placeholder: 'Danish or scientific name',
    recent: 'Recent species',
    change: 'Change',
    changeSpecies: 'Change species',
    noMatch: 'No species has that name.',
    starterOnly: 'Only the starter list of common species is loaded. It was written by a language model.',
  },
  da: {
    species: 'Art',
    placeholder: 'Dansk eller videnskabeligt navn',
    recent: 'Seneste arter',
    change: 'Skift',
    changeSpecies: 'Skift art',
    noMatch: 'Ingen art har det navn.',
    starterOnly: 'Kun startlisten med almindelige arter er indlæst. Den er skrevet af en sprogmodel.',
  },
});

const SHOWN_MATCHES = 8;

interface Props {
  value: SpeciesSummary | null;
  onChange(species: SpeciesSummary | null): void;
  error?: string;
  /** Offered before anything is typed, and first among the matches. */
  recent?: SpeciesSummary[];
}

export function SpeciesPicker({ value, onChange, error, recent = [] }: Props) {
  const t = useMessages(messages);
  const [text, setText] = useState('');
  const [isChanging, setIsChanging] = useState(false);
  const found = useSpeciesSearch(text, SHOWN_MATCHES);
  const isRecent = ({ id }: SpeciesSummary) => recent.some((species) => species.id === id);
  // A name typed in full stays first, so that Enter never picks another species.
  const leads = (species: SpeciesSummary) =>
    isRecent(species) || foldNames(speciesLabel(species)) === foldNames(text.trim());
  const matches = [...found.filter(leads), ...found.filter((species) => !leads(species))];
  const starterOnly = useInstallation(({ known }) => known?.speciesList.starterOnly ?? true);

  function choose(species: SpeciesSummary) {
    setText('');
    setIsChanging(false);
    onChange(species);
  }

  function change() {
    setIsChanging(true);
    onChange(null);
  }

  if (value) {
    return (
      <Field label={t.species} error={error}>
        <Row wrap gap="m">
          <GroupIcon groupId={value.groupId} size={48} />
          <Flexible least={120}>
            <SpeciesName species={value} />
          </Flexible>
          <Button label={t.change} aria-label={t.changeSpecies} onPress={change} />
        </Row>
      </Field>
    );
  }
  return (
    <Column gap="s">
      <TextField
        label={t.species}
        placeholder={t.placeholder}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => matches[0] && choose(matches[0])}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={isChanging}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {text.trim() === '' && recent.length > 0 && (
        <Row wrap role="group" aria-label={t.recent}>
          {recent.map((species) => (
            <Chip
              key={species.id}
              label={speciesLabel(species)}
              aria-label={speciesLabel(species)}
              onPress={() => choose(species)}
            />
          ))}
        </Row>
      )}
      {text.trim() !== '' && (
        <Column gap="none">
          {matches.map((species) => (
            <ListRow
              key={species.id}
              leading={<GroupIcon groupId={species.groupId} size={40} />}
              onPress={() => choose(species)}
            >
              <SpeciesName species={species} />
            </ListRow>
          ))}
          {matches.length === 0 && (
            <Text color="muted" role="status">
              {t.noMatch}
            </Text>
          )}
        </Column>
      )}
      {starterOnly && (text !== '' || recent.length === 0) && <Notice text={t.starterOnly} />}
    </Column>
  );
}
