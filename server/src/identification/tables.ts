import type { Instant } from '../database/columns.ts';

/** Every row stands: a suggestion that is withdrawn or dismissed is deleted. */
export interface SuggestionRow {
  id: string;
  observationId: string;
  /** Null for recognition, and once the helper has left. */
  helperId: string | null;
  speciesId: number;
  comment: string | null;
  source: 'member' | 'auto';
  confidence: number | null;
  createdAt: Instant;
}

export interface CommentRow {
  id: string;
  observationId: string;
  authorId: string;
  /** Whose thread with the owner it belongs to: its author's, or that of the helper whom the owner answers. */
  helperId: string | null;
  text: string;
  createdAt: Instant;
}

export interface IdentificationTables {
  suggestions: SuggestionRow;
  comments: CommentRow;
}
