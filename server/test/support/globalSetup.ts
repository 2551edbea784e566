import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createLogger } from '../../src/logger.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase('template');
  try {
    await migrateDatabase(databaseUrl, createLogger('warn'));
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
