import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './storage/tables/*Tables.ts',
  out: './storage/migrations',
});
