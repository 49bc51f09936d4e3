import { useLocalSearchParams, useNavigation } from 'expo-router';
import * as v from 'valibot';

type Values<Entries extends v.ObjectEntries> = { [Name in keyof Entries]: v.InferOutput<Entries[Name]> };

/** Choices that are kept in the screen's address, so that it can be shared. One that is not valid gets its default. */
export function useAddress<Entries extends Record<string, v.GenericSchema>>(entries: Entries) {
  const params = useLocalSearchParams();
  // Unlike the router, this still means the same screen after another has opened on top of it.
  const navigation = useNavigation();
  const values = Object.entries(entries).map(([name, schema]) => {
    const given = v.safeParse(schema, params[name]);
    return [name, given.success ? given.output : v.parse(schema, undefined)];
  });
  function change(changes: Partial<Values<Entries>>) {
    const texts = Object.entries(changes).map(([name, value]) => [name, String(value ?? '') || undefined]);
    navigation.setParams(Object.fromEntries(texts) as never);
  }
  return [Object.fromEntries(values) as Values<Entries>, change] as const;
}
