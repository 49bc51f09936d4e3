import { findPostgres, startPostgres } from '../../../scripts/postgres.ts';

export default async function setup({ provide }) {
  const cluster = await startPostgres(findPostgres());
  provide('postgresUrl', cluster.url);
  return cluster.stop;
}
