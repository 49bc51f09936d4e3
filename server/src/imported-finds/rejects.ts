import { type FileHandle, mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import type { Row, Table } from '../importing/table.ts';

export interface Reject extends Row {
  reason: string;
}

/** Counts unusable rows by reason, and writes them as they came, so that they can be mended and imported. */
export function openRejects(path: string) {
  const counts = new Map<string, number>();
  let file: FileHandle | undefined;
  let lastTable: Table | undefined;
  return {
    counts,
    async add(table: Table, rejects: Reject[]) {
      if (rejects.length === 0) return;
      for (const { reason } of rejects) counts.set(reason, (counts.get(reason) ?? 0) + 1);
      const lines = rejects.map(({ number, reason, cells }) => [number, reason, ...cells.map((cell) => cell.trim())]);
      if (table !== lastTable)
        lines.unshift(['rejectedRow', 'rejectReason', ...table.headings.map((heading) => heading.trim())]);
      const bom = !file;
      if (!file) await mkdir(dirname(path), { recursive: true });
      // The rows may hold the places of sensitive species.
      file ??= await open(path, 'w', 0o600);
      lastTable = table;
      await file.writeFile(
        stringify(lines, {
          bom,
          delimiter: ';',
          record_delimiter: 'windows',
          quoted_match: /[\r\n]/,
          escape_formulas: true,
        }),
      );
    },
    [Symbol.asyncDispose]: async () => file?.close(),
  };
}
