import { RED_LIST_FILTERS, type RedListFilter } from '@feltbog/core/exports/filter';
import { ChoiceFilter } from '../design/Filter.tsx';
import { useMessages } from '../language/messages.ts';
import { findsMessages } from './messages.ts';

export function RedListChoice({ value, onChange }: { value?: RedListFilter; onChange(value?: RedListFilter): void }) {
  const t = useMessages(findsMessages);
  const options = [undefined, ...RED_LIST_FILTERS].map((value) => ({
    value,
    label: value ? t.redListFilters[value] : t.anyRedList,
  }));
  return <ChoiceFilter label={t.redList} options={options} value={value} onChange={onChange} />;
}
