import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createLogger } from '../../src/logger.ts';
import { buildRelease } from './buildRelease.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    /** A migrated database, which each test file copies. */
    templateDatabaseUrl: string;
    /** The built server, for tests that start a process. */
    releaseDirectory: string;
  }
}

export default async function createSharedFixtures(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase('template');
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'sunup-release-'));

  async function removeFixtures() {
    await dropDatabase(databaseUrl);
    await rm(releaseDirectory, { recursive: true });
  }

  try {
    await Promise.all([
      migrateDatabase(databaseUrl, createLogger('warn')),
      buildRelease(releaseDirectory),
    ]);
  } catch (error) {
    await removeFixtures();
    throw error;
  }
  project.provide('templateDatabaseUrl', databaseUrl);
  project.provide('releaseDirectory', releaseDirectory);
  return removeFixtures;
}
