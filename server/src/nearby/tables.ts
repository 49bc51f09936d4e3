export type NearbyTables = Record<never, never>;
