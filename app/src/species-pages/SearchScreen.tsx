import { type ListedSpecies, MAX_SEARCH_LENGTH, speciesApi } from '@feltbog/core/species/api';
import { GroupId } from '@feltbog/core/species/groups';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import * as v from 'valibot';
import { routeQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { StaleNotice } from '../design/StaleNotice.tsx';
import { EmptyState, Loading } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { TextField } from '../design/TextField.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useSettling } from '../design/use-settling.ts';
import { useMessages } from '../language/messages.ts';
import { useAddress } from '../navigation/use-address.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { useSpeciesSearch } from '../species/use-species-search.ts';
import { MostReported } from './MostReported.tsx';
import { searchMessages } from './messages.ts';
import { SpeciesGrid } from './SpeciesGrid.tsx';

const LIMIT = 40;

const addressEntries = {
  q: v.optional(v.pipe(v.string(), v.maxLength(MAX_SEARCH_LENGTH)), ''),
  groupId: v.optional(GroupId),
};

function Matches({ items, onAllGroups }: { items: ListedSpecies[]; onAllGroups?(): void }) {
  const t = useMessages(searchMessages);
  if (items.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t.noMatch} text={t.noMatchHint}>
        {onAllGroups && <Button label={t.allGroups} onPress={onAllGroups} />}
      </EmptyState>
    );
  }
  return (
    <Column gap="xs">
      <Text variant="label" color="muted" role="status">
        {items.length < LIMIT ? t.matches(items.length) : t.bestMatches(LIMIT)}
      </Text>
      <SpeciesGrid items={items} />
    </Column>
  );
}

export function SearchScreen() {
  const t = useMessages(searchMessages);
  const isDesk = useIsDesk();
  const [{ q, groupId }, change] = useAddress(addressEntries);
  const [text, setText] = useSettling(q, (q) => change({ q }));
  const isSearching = text.trim() !== '';
  const found = useQuery({
    ...routeQuery(speciesApi.search, { query: { q: text, groupId, limit: LIMIT } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  // With a weak signal the server may take long, so the device's own names stand in until it answers.
  const onDevice = useSpeciesSearch(text, LIMIT, groupId);
  const isAnswered = found.data !== undefined && !found.isPlaceholderData;
  const thumbnailOf = (id: string) => found.data?.items.find((species) => species.id === id)?.thumbnailId;
  const items = isAnswered ? found.data.items : onDevice.map((one) => ({ ...one, thumbnailId: thumbnailOf(one.id) }));

  return (
    <Screen title={t.title} width="wide">
      <Row wrap style={{ alignItems: 'flex-end' }}>
        <Column style={isDesk ? { flex: 1 } : { width: '100%' }}>
          <TextField
            label={t.name}
            placeholder={t.placeholder}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => isDesk && items[0] && router.push(`/species/${items[0].id}`)}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus={!q}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
        </Column>
        <GroupChoice value={groupId} onChange={(groupId) => change({ groupId })} />
      </Row>
      {isSearching && <StaleNotice query={found} />}
      {!isSearching ? (
        <MostReported groupId={groupId} />
      ) : items.length === 0 && found.isFetching ? (
        <Loading />
      ) : (
        <Matches items={items} onAllGroups={groupId && (() => change({ groupId: undefined }))} />
      )}
    </Screen>
  );
}
