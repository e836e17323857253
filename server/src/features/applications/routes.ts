import {
  applicationDetailSchema,
  applicationPageSchema,
  applicationQuerySchema,
  decisionRequestSchema,
  earlyEndSchema,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MB,
  newCorrectionSchema,
  newLeaveSchema,
  periodSchema,
  workDayCountSchema,
} from '@tapak/core/api/applications';
import { idParamsSchema } from '@tapak/core/api/fields';
import { pageQuerySchema } from '@tapak/core/api/paging';
import { ROLES, TIERS, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../http/route';
import { changeApplication } from './change';
import { loadApplicationDetail } from './detail';
import { listApprovalQueue, listBlockedApplications, listApplications } from './lists';
import { submitCorrection, submitLeave } from './submit';
import { countWorkDays } from './work-days';

const ATTACHMENT_LIMITS = {
  fieldName: 'attachments',
  maxCount: MAX_ATTACHMENT_COUNT,
  maxMb: MAX_ATTACHMENT_MB,
};

/** Both collections accept the id of either kind, so a notification's `leaveId` always opens. */
function defineItemRoutes(collectionPath: string): Route[] {
  const contract = { params: idParamsSchema, result: applicationDetailSchema };
  return [
    defineRoute({
      ...contract,
      method: 'get',
      path: `${collectionPath}/:id`,
      summary: 'Read an application with its attachments and timeline',
      roles: ROLES,
      handle: ({ context, actor, params, now }) =>
        loadApplicationDetail(context.db, actor, params.id, now),
    }),
    defineRoute({
      ...contract,
      method: 'post',
      path: `${collectionPath}/:id/cancel`,
      summary: "Cancel the user's own pending application",
      roles: ROLES,
      handle: ({ context, actor, params }) =>
        changeApplication(context, actor, params.id, { type: 'cancel', actorId: actor.id }),
    }),
    defineRoute({
      ...contract,
      method: 'post',
      path: `${collectionPath}/:id/decision`,
      summary: "Approve or reject an application in the user's queue",
      roles: TIERS,
      body: decisionRequestSchema,
      handle: ({ context, actor, params, body }) =>
        changeApplication(context, actor, params.id, {
          ...body,
          type: 'decide',
          actorId: actor.id,
        }),
    }),
  ];
}

export const applicationRoutes = [
  defineRoute({
    method: 'post',
    path: '/leave',
    summary: 'Apply for leave',
    roles: VILLAGE_ROLES,
    body: newLeaveSchema,
    upload: ATTACHMENT_LIMITS,
    result: applicationDetailSchema,
    handle: ({ context, actor, body, files }) => submitLeave(context, actor, body, files),
  }),
  defineRoute({
    method: 'post',
    path: '/corrections',
    summary: 'Ask for a correction of today or a past day',
    roles: VILLAGE_ROLES,
    body: newCorrectionSchema,
    upload: ATTACHMENT_LIMITS,
    result: applicationDetailSchema,
    handle: ({ context, actor, body, files }) => submitCorrection(context, actor, body, files),
  }),
  ...defineItemRoutes('/leave'),
  ...defineItemRoutes('/corrections'),
  defineRoute({
    method: 'post',
    path: '/leave/:id/end',
    summary: 'End approved leave early, as its final approver',
    roles: TIERS,
    params: idParamsSchema,
    body: earlyEndSchema,
    result: applicationDetailSchema,
    handle: ({ context, actor, params, body }) =>
      changeApplication(context, actor, params.id, { ...body, type: 'end', actorId: actor.id }),
  }),
  defineRoute({
    method: 'get',
    path: '/leave',
    summary: "List the user's own leave and corrections, or a village's, newest first",
    roles: [...VILLAGE_ROLES, 'admin'],
    query: applicationQuerySchema,
    result: applicationPageSchema,
    handle: ({ context, actor, query, now }) => listApplications(context.db, actor, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/approvals',
    summary: 'List the applications that the user may decide, oldest first',
    roles: TIERS,
    query: pageQuerySchema,
    result: applicationPageSchema,
    handle: ({ context, actor, query, now }) => listApprovalQueue(context.db, actor, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/blocked-applications',
    summary: 'List the pending applications that need an acting approver, oldest first',
    roles: ['admin'],
    query: pageQuerySchema,
    result: applicationPageSchema,
    handle: ({ context, actor, query, now }) =>
      listBlockedApplications(context.db, actor, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/work-days',
    summary: "Count the user's work days in a period",
    roles: VILLAGE_ROLES,
    query: periodSchema,
    result: workDayCountSchema,
    handle: async ({ context, actor, query }) => ({
      workDays: await countWorkDays(context.db, actor.id, query),
    }),
  }),
];
