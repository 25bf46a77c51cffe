import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  schema: './src/db/schema.ts',
  out: './drizzle',
  dialect: 'sqlite',
  // This value only makes drizzle-kit write migrations.js for Metro. No Expo package is involved.
  driver: 'expo',
});
