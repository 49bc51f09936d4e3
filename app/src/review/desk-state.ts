import { MAX_BULK_FINDS } from '@feltbog/core/review/decision';
import type { QueueFilter, QueueOrder, ReviewCard } from '@feltbog/core/review/queue';

export interface DeskCard extends ReviewCard {
  /** The card as the reviewer had it, when a decision on it was refused because of a change. */
  changedFrom?: ReviewCard;
  /** Until the reviewer confirms, so that a quick hand cannot decide on a change unseen. */
  hasUnseenChange?: boolean;
  /** The reason of a rejection that did not get through. */
  unsentReason?: string;
}

export type DeskQuery = QueueFilter & { order: QueueOrder };

export type Report = Partial<Record<'approved' | 'rejected' | 'undone' | 'gone' | 'kept', number>>;

export interface DeskState {
  query: DeskQuery;
  /** The finds that have been fetched and not decided on. */
  cards: DeskCard[];
  index: number;
  selectedIds: string[];
  /** Undefined before the first page of a pass through the queue, and null after the last. */
  cursor: string | null | undefined;
  waiting: number | undefined;
  isLoading: boolean;
  loadError: unknown;
  /** Finds whose decision is on its way. */
  sendingIds: string[];
  /** Each action's finds, with the versions that it made. The latest is last. */
  undoable: DeskCard[][];
  /** What came of the latest action. */
  report: Report;
}

export const newPass = {
  cards: [],
  index: 0,
  selectedIds: [],
  cursor: undefined,
  waiting: undefined,
  loadError: undefined,
} satisfies Partial<DeskState>;

export const idsOf = (cards: DeskCard[]) => cards.map(({ id }) => id);

const adjusted = (waiting: number | undefined, by: number) =>
  waiting === undefined ? undefined : Math.max(0, waiting + by);

/** The current card stays current, or else the one after it takes over. */
export function withoutCards({ cards, index, selectedIds, waiting }: DeskState, ids: string[]) {
  const stays = ({ id }: DeskCard) => !ids.includes(id);
  const left = cards.filter(stays);
  return {
    cards: left,
    index: Math.max(0, Math.min(cards.slice(0, index).filter(stays).length, left.length - 1)),
    selectedIds: selectedIds.filter((id) => !ids.includes(id)),
    waiting: adjusted(waiting, left.length - cards.length),
  };
}

/** Puts cards back in front of the reviewer. */
export function withCardsBack(state: DeskState, returned: DeskCard[]) {
  const { cards, index, waiting } = withoutCards(state, idsOf(returned));
  return {
    cards: [...cards.slice(0, index), ...returned, ...cards.slice(index)],
    index,
    waiting: adjusted(waiting, returned.length),
  };
}

export const plainIds = (cards: DeskCard[]) =>
  idsOf(cards.filter((card) => card.doubts.length === 0 && !card.earlierDecision && !card.changedFrom)).slice(
    0,
    MAX_BULK_FINDS,
  );
