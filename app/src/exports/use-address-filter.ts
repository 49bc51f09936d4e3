import { FindFilter } from '@feltbog/core/exports/filter';
import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

// A link gives the same finds to whoever opens it, so it has no say in who sees exact places.
const AddressFilter = v.omit(FindFilter, ['places', 'origin']);
export type AddressFilter = v.InferOutput<typeof AddressFilter>;
export type FilterChange = (changes: Partial<AddressFilter>) => void;

const NAMES = Object.keys(AddressFilter.entries);

/** The filter lives in the page's address, so that it can be shared. It is null if the address is faulty. */
export function useAddressFilter() {
  const params = useLocalSearchParams();
  const given = NAMES.filter((name) => params[name]);
  const parsed = v.safeParse(AddressFilter, Object.fromEntries(given.map((name) => [name, params[name]])));
  const change: FilterChange = (changes) => router.setParams(changes);
  return {
    filter: parsed.success ? parsed.output : null,
    activeCount: given.length,
    change,
    clear: () => change(Object.fromEntries(NAMES.map((name) => [name, undefined]))),
  };
}
