import {
  MAX_LOGO_MB,
  regencySettingsChangeSchema,
  regencySettingsSchema,
} from '@tapak/core/api/regency-settings';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { loadRegencySettings, replaceLogo, updateRegencySettings } from './service';

export const regencySettingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/settings',
    summary: "Read the regency's settings",
    roles: ['admin'],
    result: regencySettingsSchema,
    handle: ({ context, actor }) => loadRegencySettings(context.db, actor),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/settings',
    summary: "Change the regency's settings",
    roles: ['admin'],
    body: regencySettingsChangeSchema,
    result: regencySettingsSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => updateRegencySettings(tx, actor, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/settings/logo',
    summary: 'Replace the logo on the letterhead',
    roles: ['admin'],
    upload: { fieldName: 'logo', maxCount: 1, maxMb: MAX_LOGO_MB },
    result: regencySettingsSchema,
    handle: ({ context, actor, files }) => replaceLogo(context, actor, files[0]),
  }),
];
