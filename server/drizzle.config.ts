import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: 'server/src/lib/db/schema/index.ts',
  out: 'server/drizzle',
});
