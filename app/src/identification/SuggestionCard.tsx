import { hasRole } from '@feltbog/core/accounts/user';
import { identificationApi } from '@feltbog/core/identification/api';
import type { IdSuggestion } from '@feltbog/core/identification/discussion';
import type { Observation } from '@feltbog/core/observations/observation';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useUser } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Panel, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { space } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { FlagButton } from '../moderation/FlagButton.tsx';
import { GroupIcon } from '../species/GroupIcon.tsx';
import { SpeciesName, speciesLabel } from '../species/SpeciesName.tsx';
import { Byline } from './Byline.tsx';
import { identificationMessages } from './messages.ts';
import { refreshDiscussions } from './refresh.ts';

interface Props {
  suggestion: IdSuggestion;
  find: Observation;
  isOwn: boolean;
  onAccept(): void;
}

export function SuggestionCard({ suggestion, find, isOwn, onAccept }: Props) {
  const t = useMessages(identificationMessages);
  const user = useUser();
  const { id, species, helper, comment, confidence } = suggestion;
  const isMine = helper !== null && helper.id === user?.id;
  const isAccepted = species.id === find.speciesId;
  const remove = useMutation({
    mutationFn: () => api(identificationApi.removeSuggestion, { params: { id } }),
    onSettled: refreshDiscussions,
  });

  return (
    <Panel style={{ paddingVertical: 6 }}>
      <ListRow href={`/species/${species.id}`} leading={<GroupIcon groupId={species.groupId} size={44} />}>
        <SpeciesName species={species} />
      </ListRow>
      <Byline
        name={
          confidence === null ? (helper?.displayName ?? t.formerMember) : t.recognition(Math.floor(confidence * 100))
        }
        time={suggestion.createdAt}
      />
      {comment ? <Text selectable>{comment}</Text> : null}
      <Row wrap style={{ minHeight: space.s }}>
        {isAccepted && <Badge tone="good" icon={Check} label={t.accepted} />}
        {isOwn && !isAccepted && (
          <Button
            label={t.accept}
            aria-label={`${t.accept} ${speciesLabel(species)}`}
            icon={Check}
            onPress={onAccept}
          />
        )}
        <Column grow />
        {(isMine || isOwn || hasRole(user, 'reviewer')) && (
          <ConfirmButton
            kind="plain"
            label={isMine ? t.withdraw : t.dismiss}
            question={isMine ? t.withdrawTitle : t.dismissTitle}
            consequence={t.removedForGood}
            busy={remove.isPending}
            onConfirm={() => remove.mutate()}
          />
        )}
        {user && helper && !isMine && <FlagButton findId={find.id} entryId={id} author={helper} />}
      </Row>
    </Panel>
  );
}
