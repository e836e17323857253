import {
  newCorrectionSchema,
  newLeaveSchema,
  requiresAttachment,
} from '@tapak/core/api/applications';
import { toIssueMessage } from '@tapak/core/errors/field-issues';
import { z } from 'zod';
import type { LocalFile } from '../../../ports';

const attachments = z.array(z.custom<LocalFile>());

export const leaveFormSchema = newLeaveSchema
  .safeExtend({ attachments })
  .superRefine((leave, context) => {
    if (leave.attachments.length > 0 || !requiresAttachment(leave)) return;
    const issue = { code: 'custom', message: toIssueMessage('certificate_required') } as const;
    context.addIssue({ ...issue, path: ['attachments'] });
    // On a small phone that field is out of view. An issue without a path shows above Submit.
    context.addIssue({ ...issue, path: [] });
  });

export const correctionFormSchema = newCorrectionSchema.extend({ attachments });
