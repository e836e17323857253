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
  .refine((leave) => leave.attachments.length > 0 || !requiresAttachment(leave), {
    path: ['attachments'],
    message: toIssueMessage('certificate_required'),
  });

export const correctionFormSchema = newCorrectionSchema.extend({ attachments });
