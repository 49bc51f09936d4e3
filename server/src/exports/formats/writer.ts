import type { FindRecord } from '../columns.ts';
import type { Publisher } from '../publisher.ts';

export type Chunks = AsyncIterable<string | Buffer> | Iterable<string | Buffer>;

/** What a file says about itself. None of it comes from the finds, so it cannot tell when a hidden one was sent. */
export interface FileFacts {
  /** Today, as YYYY-MM-DD. */
  date: string;
  datasetId: string;
  publisher: Publisher;
  ownFindsOnly: boolean;
}

export type Writer = (batches: AsyncIterable<FindRecord[]>, facts: FileFacts) => Chunks;
