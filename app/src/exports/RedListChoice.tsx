import { RED_LIST_FILTERS, type RedListFilter } from '@feltbog/core/exports/filter';
import { Choice } from '../design/Choice.tsx';
import { useMessages } from '../language/messages.ts';
import { FilterButton } from './FilterButton.tsx';
import { findsMessages } from './messages.ts';

export function RedListChoice({ value, onChange }: { value?: RedListFilter; onChange(value?: RedListFilter): void }) {
  const t = useMessages(findsMessages);
  const labelOf = (filter?: RedListFilter) => (filter ? t.redListFilters[filter] : t.anyRedList);
  return (
    <FilterButton label={t.redList} chosen={labelOf(value)}>
      {(close) => (
        <Choice
          label={t.status}
          options={[undefined, ...RED_LIST_FILTERS].map((filter) => ({ value: filter, label: labelOf(filter) }))}
          value={value}
          onChange={(filter) => {
            close();
            onChange(filter);
          }}
        />
      )}
    </FilterButton>
  );
}
