export interface InstallationTables {
  migrations: { name: string };
  /** Single values that belong to this installation. */
  installation: { name: string; value: string };
  revisions: { name: string; revision: number };
}
