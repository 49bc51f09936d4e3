export interface ImportedFindsTables {
  /** The find that each identifier at a source stands for. The find may have been deleted, or not be stored yet. */
  importedFindKeys: { key: string; findId: string };
}
