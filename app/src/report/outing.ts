import type { SpeciesSummary } from '@feltbog/core/species/species';
import { accountScope, useSession } from '../accounts/session.ts';
import { storedState } from '../device/stored-state.ts';
import { useOutbox } from '../outbox/outbox-state.ts';

/** An outing is over when nothing has been reported for this long. */
const OUTING_GAP_MS = 3 * 60 * 60_000;
const RECENT_SPECIES = 8;

export const useOuting = storedState('outing', { account: null as string | null, lastReportAt: 0 });

export const noteReport = () =>
  useOuting.save({ account: accountScope(useSession.getState()), lastReportAt: Date.now() });

export function isOnOuting(): boolean {
  const { account, lastReportAt } = useOuting.getState();
  return account === accountScope(useSession.getState()) && Date.now() - lastReportAt < OUTING_GAP_MS;
}

/** The species of the member's latest finds, sent or not, the latest first. */
export function useRecentSpecies(): SpeciesSummary[] {
  const queued = useOutbox((state) => state.queued);
  const sent = useOutbox((state) => state.sent);
  const latest = [...queued.map(({ wanted }) => wanted.identity).reverse(), ...sent.map(({ find }) => find)];
  const byId = new Map(latest.flatMap(({ species }) => (species ? [[species.id, species]] : [])));
  return [...byId.values()].slice(0, RECENT_SPECIES);
}
