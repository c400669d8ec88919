import * as logger from 'firebase-functions/logger';

import { defineScheduledJob } from '../platform/scheduled';
import * as libraryHours from './import-library-hours';

// Hours are stored by weekday, so the job replaces yesterday's only after the latest closing.
export const importLibraryHours = defineScheduledJob(
  { schedule: '30 4 * * *' },
  async (context) => {
    const serviceUrl = libraryHours.readLibraryHoursUrl();
    if (!serviceUrl) return;
    logger.info(
      'imported library hours',
      await libraryHours.importLibraryHours(context, serviceUrl),
    );
  },
);
