import type { Discussion } from '@feltbog/core/identification/discussion';
import type { Observation } from '@feltbog/core/observations/observation';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, useState } from 'react';
import { useUser } from '../accounts/session.ts';
import { Button } from '../design/Button.tsx';
import { Section } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from '../outbox/current-outbox.ts';
import { identificationMessages } from './messages.ts';
import { SuggestionCard } from './SuggestionCard.tsx';
import { SuggestionForm } from './SuggestionForm.tsx';

const DOUBLE_TAP_MS = 700;

/** Accepting moves the page, so the second half of a double tap could land on another suggestion. */
function useAccept(find: Observation) {
  const acceptedAt = useRef(0);
  return (species: SpeciesSummary) => {
    if (find.view !== 'exact' || Date.now() - acceptedAt.current < DOUBLE_TAP_MS) return;
    acceptedAt.current = Date.now();
    outbox()
      .edit(find, { identity: { species, categoryGroupId: species.groupId } })
      .catch(toastError);
  };
}

export function Suggestions({
  find,
  isOwn,
  discussion,
}: {
  find: Observation;
  isOwn: boolean;
  discussion: Discussion;
}) {
  const t = useMessages(identificationMessages);
  const user = useUser();
  const [writing, setWriting] = useState(false);
  const accept = useAccept(find);
  const { suggestions } = discussion;
  const mine = suggestions.find(({ helperId }) => helperId === user?.id);
  const isOpen = find.status === 'pendingId';
  const maySuggest = user !== null && discussion.takesSuggestions;
  if (suggestions.length === 0 && !isOpen && !maySuggest && !writing) return null;

  return (
    <Section title={t.suggestions}>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          find={find}
          isOwn={isOwn}
          onAccept={() => accept(suggestion.species)}
        />
      ))}
      {suggestions.length === 0 && isOpen && find.view !== 'generalised' && (
        <Text color="muted">{isOwn ? t.awaitSuggestions : t.noSuggestions}</Text>
      )}
      {writing && <SuggestionForm findId={find.id} earlier={mine} onClose={() => setWriting(false)} />}
      {!writing && maySuggest && (
        <Button
          kind={isOpen && !mine ? 'main' : 'secondary'}
          label={mine ? t.changeSuggestion : t.suggest}
          icon={Lightbulb}
          onPress={() => setWriting(true)}
        />
      )}
    </Section>
  );
}
