import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getHealth',
      summary: 'Answer 200 while the database is reachable, otherwise 503',
      method: 'get',
      path: '/health',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    async ({ context }) => {
      await sql`SELECT 1`.execute(context.db);
      return { status: 'ok' as const };
    },
  ),
];
