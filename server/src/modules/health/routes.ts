import * as v from 'valibot';
import { defineRoute } from '../../platform/http/route';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: { status: 200, schema: v.object({ status: v.string() }) },
    async handle({ database }) {
      await database.query('SELECT 1');
      return { status: 'ok' };
    },
  }),
];
