import { endpoint } from '@social-gym/domain/api';

import type { Feature } from '../../feature';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server is up',
  access: 'public',
});

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description of the API',
  access: 'public',
  download: 'application/json',
});

export const system: Feature = {
  routes(router) {
    router.on(health, async () => {});
    router.on(openApi, async () => router.app.swagger());
  },
  jobs: [
    { name: 'maintain-database', cron: '17 * * * *', run: ({ database }) => database.maintain() },
  ],
};
