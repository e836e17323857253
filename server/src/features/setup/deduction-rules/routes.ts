import {
  deductionRuleChangeSchema,
  deductionRuleSchema,
  newDeductionRuleSchema,
} from '@tapak/core/api/deduction-rules';
import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import { regionSettingsQuerySchema } from '@tapak/core/api/regions';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listDeductionRules, loadDeductionRule } from './queries';
import { createDeductionRule, updateDeductionRule } from './service';

export const deductionRuleRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/deduction-rules',
    summary: 'List deduction rules, widest region first',
    roles: ['admin'],
    query: regionSettingsQuerySchema,
    result: createPageSchema(deductionRuleSchema),
    handle: ({ context, actor, query }) => listDeductionRules(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/deduction-rules/:id',
    summary: 'Read a deduction rule and its versions',
    roles: ['admin'],
    params: idParamsSchema,
    result: deductionRuleSchema,
    handle: ({ context, actor, params }) => loadDeductionRule(context.db, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/deduction-rules',
    summary: "Set a region's deduction rule",
    roles: ['admin'],
    body: newDeductionRuleSchema,
    result: deductionRuleSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createDeductionRule(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/deduction-rules/:id',
    summary: 'Change a deduction rule from a month',
    roles: ['admin'],
    params: idParamsSchema,
    body: deductionRuleChangeSchema,
    result: deductionRuleSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateDeductionRule(tx, actor, params.id, body)),
  }),
];
