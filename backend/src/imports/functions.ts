import * as logger from 'firebase-functions/logger';

import { defineScheduledJob } from '../platform/scheduled';
import { readEventSources } from './event-source';

export const importEvents = defineScheduledJob(
  { schedule: '7 * * * *', timeoutSeconds: 540, memory: '1GiB', maxInstances: 1 },
  async (context) => {
    const importer = await import('./import-events');
    const { failures, ...summary } = await importer.importEvents(context, readEventSources());
    logger.info('imported events', summary);
    for (const { sourceId, error } of failures) logger.error(`event source ${sourceId}: ${error}`);
  },
);
