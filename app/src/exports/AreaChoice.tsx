import { areasApi } from '@feltbog/core/areas/api';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { routeQuery } from '../api/queries.ts';
import { Filter } from '../design/Filter.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { TextField } from '../design/TextField.tsx';
import { space } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { findsMessages } from './messages.ts';
import { useAreaOutline } from './queries.ts';

interface Props {
  field: 'areaId' | 'municipalityId';
  value?: string;
  onChange(id: string | undefined): void;
}

function AreaSearch({ field, onChange }: Props) {
  const t = useMessages(findsMessages);
  const language = useLanguage();
  const [q, setQ] = useState('');
  const kind = field === 'municipalityId' ? 'municipality' : undefined;
  const query = useQuery({
    ...routeQuery(areasApi.search, { query: { q, kind, limit: 200 } }),
    select: ({ items }) => items.filter((area) => kind || area.kind !== 'municipality'),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <TextField label={t.name} value={q} onChangeText={setQ} maxLength={100} autoCorrect={false} autoFocus />
      <QueryView query={query}>
        {(areas) => (
          <Column gap="none">
            {q === '' && (
              <ListRow onPress={() => onChange(undefined)}>
                <Text variant="strong">{t[field].any}</Text>
              </ListRow>
            )}
            {areas.map((area) => (
              <ListRow key={area.id} onPress={() => onChange(area.id)}>
                <Text variant="strong">{area.name}</Text>
                {!kind && (
                  <Text variant="small" color="muted">
                    {areaKindNames[area.kind][language]}
                  </Text>
                )}
              </ListRow>
            ))}
            {areas.length === 0 && (
              <Text color="muted" role="status" style={{ paddingTop: space.s }}>
                {q === '' ? t.noAreasLoaded : t[field].none}
              </Text>
            )}
          </Column>
        )}
      </QueryView>
    </>
  );
}

export function AreaChoice({ field, value, onChange }: Props) {
  const { label, any } = useMessages(findsMessages)[field];
  const name = useAreaOutline(value)?.name;
  return (
    <Filter isSet={Boolean(value)} label={label} chosen={value ? (name ?? '…') : any}>
      {(close) => (
        <AreaSearch
          field={field}
          onChange={(id) => {
            close();
            onChange(id);
          }}
        />
      )}
    </Filter>
  );
}
