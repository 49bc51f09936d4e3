import { MAX_SEARCH_LENGTH } from '@feltbog/core/species/api';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Field } from '../design/Field.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { TextField } from '../design/TextField.tsx';
import { useInstallation } from '../installation/installation.ts';
import { defineMessages, useMessages } from '../language/messages.ts';
import { GroupIcon } from './GroupIcon.tsx';
import { SpeciesName } from './SpeciesName.tsx';
import { useSpeciesSearch } from './use-species-search.ts';

const messages = defineMessages({
  en: {
    species: 'Species',
    placeholder: 'Danish or scientific name',
    change: 'Change',
    changeSpecies: 'Change species',
    noMatch: 'No species has that name.',
    starterOnly: 'Only the starter list of common species is loaded. It was written by a language model.',
  },
  da: {
    species: 'Art',
    placeholder: 'Dansk eller videnskabeligt navn',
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
}

export function SpeciesPicker({ value, onChange, error }: Props) {
  const t = useMessages(messages);
  const [text, setText] = useState('');
  const matches = useSpeciesSearch(text, SHOWN_MATCHES);
  const starterOnly = useInstallation(({ known }) => known?.speciesList.starterOnly ?? true);

  function choose(species: SpeciesSummary) {
    setText('');
    onChange(species);
  }

  if (value) {
    return (
      <Field label={t.species} error={error}>
        <Row gap="m">
          <GroupIcon groupId={value.groupId} size={48} />
          <Column grow>
            <SpeciesName species={value} />
          </Column>
          <Button label={t.change} aria-label={t.changeSpecies} onPress={() => onChange(null)} />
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
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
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
      {starterOnly && <Notice text={t.starterOnly} />}
    </Column>
  );
}
