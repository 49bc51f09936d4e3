/** The database or the photo store is out of reach. */
export class StorageUnavailable extends Error {
  readonly code = 'STORAGE_UNAVAILABLE';
}

// Codes from the system, SQLite and PostgreSQL.
const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const OUT_OF_REACH = [
  /^(STORAGE_UNAVAILABLE|EIO|EROFS|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ECONN\w+|E\w+UNREACH)$/,
  /^SQLITE_(BUSY|IOERR|CORRUPT|NOTADB|CANTOPEN|READONLY)/,
  /^(08...|28...|3D000|53...|55000|57P..|58...|25006)$/,
];

// The pg library gives these no code.
const LOST_CONNECTION = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Tells a fault that the operator must mend, after which the same request will succeed, from a fault in the code. */
export function storageFault(error: unknown) {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  if (FULL.test(code)) return 'storage_full';
  if (OUT_OF_REACH.some((codes) => codes.test(code)) || LOST_CONNECTION.test(message)) return 'storage_unavailable';
  return undefined;
}
