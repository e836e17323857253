import { prepareStatement } from '../../db/database';
import { toInstantSql, toOpaqueIdsSql } from '../../db/sql-fragments';

// $1 is the user ids, and $2 and $3 the first and last date. `v` is a village and `u` a user.

const USER_IDS = toOpaqueIdsSql('$1');
const REGION_IDS = 'ARRAY[v.id, v.parent_id, v.regency_id]';

const ENTERED_AT = `'enteredAt', ${toInstantSql('entered_at')}`;

function toArraySql(query: string): string {
  return `ARRAY(SELECT item FROM (${query}) item)`;
}

const VILLAGE_JSON = `json_build_object(
  'id', v.id,
  'timezone', v.timezone,
  'allowedMockApps', (SELECT allowed_mock_apps FROM regency_settings WHERE regency_id = v.regency_id),
  'office', (
    SELECT json_build_object('id', id, 'lat', lat, 'lng', lng, 'radiusM', radius_m,
      'startsOn', starts_on, 'enteredOn', entered_on, ${ENTERED_AT})
    FROM offices WHERE village_id = v.id),
  'defaultSchedules', ARRAY(
    SELECT json_build_object('scheduleId', schedule_id, 'effectiveFrom', effective_from,
      ${ENTERED_AT})
    FROM default_schedule_versions WHERE village_id = v.id
    ORDER BY effective_from DESC, sequence DESC),
  'scheduleVersions', ARRAY(
    SELECT json_build_object('scheduleId', schedule_id, 'effectiveFrom', effective_from,
      'workDays', work_days, 'startTime', start_time, 'endTime', end_time,
      'graceMin', grace_min, 'dayHours', day_hours, ${ENTERED_AT})
    FROM schedules s JOIN schedule_versions ON schedule_id = s.id WHERE s.village_id = v.id
    ORDER BY effective_from DESC, sequence DESC),
  'specialHours', ARRAY(
    SELECT json_build_object('startDate', start_date, 'endDate', least(end_date, withdrawn_from - 1),
      'startTime', start_time, 'endTime', end_time, 'dayHours', day_hours)
    FROM special_hours WHERE region_id = ANY(${REGION_IDS}) AND end_date >= $2 AND start_date <= $3
    ORDER BY array_position(${REGION_IDS}, region_id), sequence DESC),
  'holidays', ARRAY(
    SELECT json_build_object('date', date, 'name', name)
    FROM holidays
    WHERE region_id = ANY(${REGION_IDS}) AND date BETWEEN $2 AND $3 AND withdrawn_at IS NULL
    ORDER BY array_position(${REGION_IDS}, region_id)),
  'dispensations', ARRAY(
    SELECT json_build_object('startDate', start_date, 'endDate', end_date, 'part', part)
    FROM dispensations
    WHERE region_id = ANY(${REGION_IDS}) AND end_date >= $2 AND start_date <= $3
      AND withdrawn_at IS NULL),
  'deductionRules', ARRAY(
    SELECT json_build_object('effectiveMonth', effective_month, 'rates', json_build_object(
      'latePctPerEvent', late_pct_per_event, 'earlyPctPerEvent', early_pct_per_event,
      'absentPctPerDay', absent_pct_per_day, 'maxPctPerMonth', max_pct_per_month))
    FROM deduction_rules r JOIN deduction_rule_versions ON rule_id = r.id
    WHERE r.region_id = ANY(${REGION_IDS})
    ORDER BY array_position(${REGION_IDS}, r.region_id), effective_month DESC, sequence DESC))`;

// Rows become JSON faster than `json_build_object` builds it, which matters for 10,000 people.
const SELECT_PEOPLE = `
  SELECT u.id AS "userId", u.starts_on AS "startsOn",
    ${toInstantSql('u.starts_on_changed_at')} AS "startsOnChangedAt",
    ${toInstantSql('u.first_sign_in_at')} AS "firstSignInAt",
    ${toArraySql(`
      SELECT village_id AS "villageId", schedule_id AS "scheduleId", start_date AS "startDate",
        end_date AS "endDate", entered_on AS "enteredOn",
        ${toInstantSql('starts_at')} AS "startsAt", ${toInstantSql('replaced_at')} AS "replacedAt",
        ${toInstantSql('access_ends_at')} AS "accessEndsAt"
      FROM postings WHERE user_id = u.id AND village_id IS NOT NULL
      ORDER BY start_date DESC, replaced_at DESC`)} AS postings,
    ${toArraySql(`
      SELECT t.id, t.date, t.kind, t.timezone, ${toInstantSql('t.server_time')} AS at,
        (SELECT true FROM disallowed_taps WHERE tap_id = t.id) IS NOT NULL AS disallowed
      FROM taps t WHERE t.user_id = u.id AND t.date BETWEEN $2 AND $3`)} AS taps,
    ${toArraySql(`
      SELECT type, part, lower(covered_dates) AS "startDate", upper(covered_dates) - 1 AS "endDate"
      FROM applications
      WHERE user_id = u.id AND status = 'approved' AND end_date >= $2
        AND covered_dates && daterange($2, $3, '[]')`)} AS applications,
    ${toArraySql(`
      SELECT r.month, r.village_id AS "villageId", r.rates, r.version,
        coalesce(m.is_final, false) AS "isFinal"
      FROM recaps r LEFT JOIN village_months m USING (village_id, month)
      WHERE r.user_id = u.id AND r.month BETWEEN left($2::text, 7) AND left($3::text, 7)`)} AS recaps
  FROM users u WHERE u.id = ANY(${USER_IDS})`;

/** One statement, so that a tap pays for one round trip and every fact is from one snapshot. */
export const FACTS_QUERY = prepareStatement(`
  SELECT
  array_to_json(ARRAY(
    SELECT ${VILLAGE_JSON} FROM zoned_regions v
    WHERE v.id = ANY(ARRAY(SELECT village_id FROM postings WHERE user_id = ANY(${USER_IDS})))
  )) AS villages,
  array_to_json(${toArraySql(SELECT_PEOPLE)}) AS people`);
