import { reportContentContract } from '@quadhop/domain/moderation/contracts';
import type { ContentTarget, ReportReason } from '@quadhop/domain/moderation/report';

import { useAction, type Action } from '../use-action';
import { useServices } from '../use-services';

export function useReport(target: ContentTarget): Action<[ReportReason, string]> {
  const { functions } = useServices();
  return useAction((reason: ReportReason, details: string) =>
    functions.call(reportContentContract, { ...target, reason, details }),
  );
}
