import { CAMPUS, FUNCTIONS_REGION } from '@quadhop/domain/campus';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';

import { createServerContext, type ServerContext } from './context';

/** Defines a job whose `options.schedule` is read in campus time. */
export function defineScheduledJob(
  options: ScheduleOptions,
  runJob: (context: ServerContext) => Promise<unknown>,
): ScheduleFunction {
  return onSchedule(
    { region: FUNCTIONS_REGION, timeZone: CAMPUS.timeZone, ...options },
    async () => {
      await runJob(createServerContext());
    },
  );
}
