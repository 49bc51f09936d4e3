/** Durable storage on the device. A write that has resolved survives a crash. */
export interface DeviceStorage {
  get<Value>(key: string): Promise<Value | undefined>;
  /** The values whose keys start with a prefix. */
  list<Value>(prefix: string): Promise<Value[]>;
  /** Reads and writes in one transaction. Returning undefined deletes the value. */
  update<Value>(key: string, change: (current: Value | undefined) => Value | undefined): Promise<Value | undefined>;
  putPhoto(id: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  readPhoto(id: string): Promise<Blob | undefined>;
  /** An address that an image component can show. Never store it. */
  photoUri(id: string): Promise<string | undefined>;
  removePhoto(id: string): Promise<void>;
}
