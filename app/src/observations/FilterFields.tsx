import type { OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { MAX_SEARCH_LENGTH } from '@feltbog/core/species/api';
import { Row } from '../design/layout.tsx';
import { TextField } from '../design/TextField.tsx';
import { useMessages } from '../language/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { observationMessages } from './messages.ts';
import { StatusChoice } from './StatusChoice.tsx';

interface Props {
  filter: OwnFindFilter;
  onChange(filter: OwnFindFilter): void;
  hasStatus: boolean;
}

export function FilterFields({ filter, onChange, hasStatus }: Props) {
  const t = useMessages(observationMessages);
  return (
    <>
      <TextField
        label={t.search}
        placeholder={t.searchHint}
        value={filter.q ?? ''}
        onChangeText={(q) => onChange({ ...filter, q: q || undefined })}
        maxLength={MAX_SEARCH_LENGTH}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row wrap>
        <GroupChoice value={filter.groupId} onChange={(groupId) => onChange({ ...filter, groupId })} />
        {hasStatus && <StatusChoice value={filter.status} onChange={(status) => onChange({ ...filter, status })} />}
      </Row>
    </>
  );
}
