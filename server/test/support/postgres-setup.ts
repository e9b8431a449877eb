import { startThrowawayPostgres } from '../../../utils/postgres/throwaway-postgres';

export default async function setup(project) {
  const postgres = await startThrowawayPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
}
