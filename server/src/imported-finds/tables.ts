export interface ImportedFindsTables {
  /** The ids that imported finds would have got from their other identifiers, such as a GBIF id. */
  importedFindAliases: { id: string };
}
