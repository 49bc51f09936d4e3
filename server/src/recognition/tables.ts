export interface RecognitionTables {
  /** What the model saw in a labelled photo. */
  recognitionReferences: {
    /** The storage handle of a stored photo, or the checksum of an operator's file. */
    key: string;
    origin: 'store' | 'folder';
    /** As in the model's own list. */
    scientificName: string;
    /** Little-endian 32-bit floats. */
    vector: Buffer;
  };
}
