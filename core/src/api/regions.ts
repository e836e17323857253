import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { parseRegionCode } from '../region-code';
import { REGION_TYPES } from '../rules/scope';
import { officeSchema } from './attendance';
import { createTextSchema, idSchema, searchTextSchema, timeZoneSchema } from './fields';
import { pageQuerySchema } from './paging';
import { personnelSchema } from './people';

export const regionNameSchema = createTextSchema(1, 100);

/** Accepts a Kemendagri code with or without dots, and outputs it with dots. */
const regionCodeSchema = createTextSchema(1, 40)
  .refine((text) => parseRegionCode(text) !== null, toIssueMessage('invalid_region_code'))
  .transform((text) => parseRegionCode(text)?.code ?? text);

/** What a region's reports print. A village's signers come from its postings. */
const letterheadShape = {
  address: createTextSchema(1, 200).nullish(),
  signerName: createTextSchema(1, 100).nullish(),
  signerTitle: createTextSchema(1, 100).nullish(),
  signerNip: personnelSchema.shape.nip.optional(),
};

export const regionSchema = z.object({
  id: idSchema,
  type: z.enum(REGION_TYPES),
  name: z.string(),
  code: z.string().nullable(),
  parentId: idSchema.nullable(),
  parentName: z.string().nullable(),
  timezone: timeZoneSchema,
  address: z.string().nullable(),
  signerName: z.string().nullable(),
  signerTitle: z.string().nullable(),
  signerNip: z.string().nullable(),
  /** The villages at or below the region. */
  villageCount: z.int(),
  office: officeSchema.nullable(),
});
export type Region = z.infer<typeof regionSchema>;

/** `GET /admin/regions/:id`. */
export const regionDetailSchema = regionSchema.extend({
  /** True once a village has a counted day, which fixes its start date and its sub-district. */
  hasCountedDays: z.boolean(),
});
export type RegionDetail = z.infer<typeof regionDetailSchema>;

/** The query of every list of settings. `search` matches names, the region's included. */
export const settingsListQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.default(''),
});

/** The query of lists of settings that any region can have. */
export const regionSettingsQuerySchema = settingsListQuerySchema.extend({
  regionId: idSchema.optional(),
});
export type RegionSettingsQuery = z.output<typeof regionSettingsQuerySchema>;

/** `GET /admin/regions`: the regency, then sub-districts, then villages, each by name. */
export const regionListQuerySchema = settingsListQuerySchema.extend({
  type: z.enum(REGION_TYPES).optional(),
  parentId: idSchema.optional(),
  office: z.enum(['missing', 'not_started']).optional(),
});
export type RegionListQuery = z.output<typeof regionListQuerySchema>;

/** `POST /admin/regions`. A sub-district's `parentId` defaults to the regency. */
export const newRegionSchema = z
  .object({
    type: z.enum(['subdistrict', 'village']),
    name: regionNameSchema,
    parentId: idSchema.nullish(),
    code: regionCodeSchema.nullish(),
    ...letterheadShape,
  })
  .refine((region) => region.type !== 'village' || Boolean(region.parentId), {
    path: ['parentId'],
    message: toIssueMessage('required'),
  });
export type NewRegion = z.output<typeof newRegionSchema>;

/** `PATCH /admin/regions/:id`. Null clears a field. */
export const regionChangeSchema = z.object({
  type: z.enum(REGION_TYPES).optional(),
  name: regionNameSchema.optional(),
  parentId: idSchema.nullish(),
  code: regionCodeSchema.nullish(),
  ...letterheadShape,
});
export type RegionChange = z.output<typeof regionChangeSchema>;

/** The fields that name the region of a holiday, rule, dispensation or special hours. */
export const regionReferenceSchema = z.object({
  regionId: idSchema,
  regionType: z.enum(REGION_TYPES),
  regionName: z.string(),
  regionParentName: z.string().nullable(),
});
export type RegionReference = z.infer<typeof regionReferenceSchema>;

/** Part of the result of a region-wide change: the final months that it leaves as they are. */
export const skippedMonthsSchema = z.object({
  finalMonths: z.array(
    z.object({
      villageId: idSchema,
      villageName: z.string(),
      subdistrictName: z.string(),
      month: z.string(),
    }),
  ),
});
export type SkippedMonths = z.infer<typeof skippedMonthsSchema>;
