import type { ApiClient } from '@feltbog/core/api/client';
import type { Problem } from '@feltbog/core/api/problem';
import { reviewApi } from '@feltbog/core/review/api';
import { type Decision, MAX_BULK_FINDS, type Outcome } from '@feltbog/core/review/decision';
import { createStore } from 'zustand/vanilla';
import { hasCode } from '../api/has-code.ts';
import {
  type DeskCard,
  type DeskQuery,
  type DeskState,
  idsOf,
  newPass,
  plainIds,
  withCardsBack,
  withoutCards,
} from './desk-state.ts';

const CARDS_AHEAD = 30;
const BULK_TIMEOUT_MS = 60_000;

const versionsOf = (cards: DeskCard[]) => ({
  body: { finds: cards.map(({ id, version }) => ({ id, version })) },
  timeoutMs: BULK_TIMEOUT_MS,
});

/** The cards that a call changed, each with its new version. */
const changedBy = (outcomes: Outcome[], cards: DeskCard[]) =>
  cards.flatMap((card) => {
    const outcome = outcomes.find(({ id }) => id === card.id);
    return outcome && 'version' in outcome ? { ...card, version: outcome.version } : [];
  });

/**
 * A reviewer's way through the queue. A decision leaves the screen at once, and its card comes back if it fails.
 * Calls go one at a time, so an undo follows the decision that it undoes, and no page is older than a decision.
 * Cards are never refreshed behind the reviewer's back: a decision names the version that was on the screen.
 */
export function createDesk(api: ApiClient, onError: (error: unknown) => void) {
  const store = createStore<DeskState>(() => ({
    ...newPass,
    query: { order: 'doubt' },
    isLoading: false,
    sendingIds: [],
    undoable: [],
    report: {},
  }));
  const { getState: get, setState: set } = store;

  let calls = Promise.resolve();
  function inTurn(call: () => Promise<void>) {
    calls = calls.then(call).catch(onError);
    return calls;
  }

  async function fetchPage(): Promise<void> {
    const { query, cursor } = get();
    const [page, { count }] = await Promise.all([
      api(reviewApi.queue, { query: { ...query, cursor: cursor ?? undefined } }),
      api(reviewApi.count, { query }),
    ]);
    if (get().query !== query) return fetchPage();
    const { cards, sendingIds } = get();
    const known = new Set([...idsOf(cards), ...sendingIds]);
    const fresh = page.items.filter(({ id }) => !known.has(id));
    set({ cards: [...cards, ...fresh], cursor: page.nextCursor, waiting: Math.max(0, count - sendingIds.length) });
    if (get().cards.length === 0 && page.nextCursor) return fetchPage();
  }

  function load() {
    if (get().isLoading) return calls;
    set({ isLoading: true, loadError: undefined });
    return inTurn(async () => {
      await fetchPage().catch((loadError) => set({ loadError }));
      set({ isLoading: false });
    });
  }

  /** When the cards run out, a new pass brings the finds that arrived in front of the pages already read. */
  function keepAhead() {
    const { cards, index, cursor } = get();
    if (cursor === null ? cards.length === 0 : cards.length - index < CARDS_AHEAD) void load();
  }

  async function fetchChanged(seen: DeskCard): Promise<DeskCard[]> {
    try {
      const card = await api(reviewApi.card, { params: { id: seen.id } });
      return card.status === 'identified' ? [{ ...card, changedFrom: seen, hasUnseenChange: true }] : [];
    } catch (error) {
      return hasCode(error, 'not_found') ? [] : [seen];
    }
  }

  function send(cards: DeskCard[], status: Decision['status'], call: () => Promise<Outcome[]>) {
    const ids = idsOf(cards);
    set((state) => ({ ...withoutCards(state, ids), sendingIds: [...state.sendingIds, ...ids] }));
    void inTurn(async () => {
      let returned = cards;
      try {
        const decided = changedBy(await call(), cards);
        const refused = cards.filter(({ id }) => !idsOf(decided).includes(id));
        returned = (await Promise.all(refused.map(fetchChanged))).flat();
        set(({ undoable }) => ({
          undoable: decided.length > 0 ? [...undoable, decided] : undoable,
          report: { [status]: decided.length, gone: refused.length - returned.length },
        }));
      } finally {
        set((state) => ({
          ...withCardsBack(state, returned),
          sendingIds: state.sendingIds.filter((id) => !ids.includes(id)),
        }));
      }
    });
    keepAhead();
  }

  function decide(card: DeskCard | undefined, decision: Omit<Decision, 'version'>) {
    if (!card || card.hasUnseenChange) return;
    const { id, version } = card;
    send([{ ...card, unsentReason: decision.rejectReason ?? undefined }], decision.status, async () => {
      try {
        return [await api(reviewApi.decide, { params: { id }, body: { ...decision, version } })];
      } catch (error) {
        if (hasCode(error, 'stale_version', 'not_found')) return [{ id, refusal: (error as Problem).code }];
        throw error;
      }
    });
  }

  function show(index: number) {
    set(({ cards }) => ({ index: Math.max(0, Math.min(index, cards.length - 1)) }));
    if (get().cursor) keepAhead();
  }

  const current = () => get().cards[get().index];

  return {
    store,
    load,

    /** Starts a new pass, and keeps what can be undone. */
    restart(changes: Partial<DeskQuery> = {}) {
      set(({ query }) => ({ ...newPass, query: { ...query, ...changes } }));
      return load();
    },

    move: (by: number) => show(get().index + by),

    showFind: (id: string) => show(idsOf(get().cards).indexOf(id)),

    confirmChange: () =>
      set(({ cards }) => ({
        cards: cards.map((card) => (card === current() ? { ...card, hasUnseenChange: false } : card)),
      })),

    toggle({ id, hasUnseenChange }: DeskCard) {
      const { selectedIds } = get();
      if (selectedIds.includes(id)) set({ selectedIds: selectedIds.filter((other) => other !== id) });
      else if (!hasUnseenChange && selectedIds.length < MAX_BULK_FINDS) set({ selectedIds: [...selectedIds, id] });
    },

    togglePlain: () =>
      set(({ cards, selectedIds }) => ({ selectedIds: selectedIds.length > 0 ? [] : plainIds(cards) })),

    approve: () => decide(current(), { status: 'approved' }),

    reject: (card: DeskCard, rejectReason: string) => decide(card, { status: 'rejected', rejectReason }),

    approveSelected() {
      const cards = get().cards.filter(({ id }) => get().selectedIds.includes(id));
      if (cards.length > 0)
        send(cards, 'approved', async () => (await api(reviewApi.approveMany, versionsOf(cards))).items);
    },

    undo: () =>
      inTurn(async () => {
        const cards = get().undoable.at(-1);
        if (!cards) return;
        const undone = changedBy((await api(reviewApi.undo, versionsOf(cards))).items, cards);
        set((state) => ({
          ...withCardsBack(state, undone),
          undoable: state.undoable.slice(0, -1),
          report: { undone: undone.length, kept: cards.length - undone.length },
        }));
      }),
  };
}

export type Desk = ReturnType<typeof createDesk>;
