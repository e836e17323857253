import { prepareStatement } from '../../db/database';
import { toInstantSql, toOpaqueIdsSql } from '../../db/sql-fragments';

// $1 is the user ids, and $2 and $3 the first and last date. `v` is a village and `u` a user.

const USER_IDS = toOpaqueIdsSql('$1');
const REGION_IDS = 'ARRAY[v.id, v.parent_id, v.regency_id]';

const ENTERED_AT = `'enteredAt', ${toInstantSql('entered_at')}`;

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

const PERSON_JSON = `json_build_object(
  'userId', u.id,
  'startsOn', u.starts_on,
  'startsOnChangedAt', ${toInstantSql('u.starts_on_changed_at')},
  'firstSignInAt', ${toInstantSql('u.first_sign_in_at')},
  'postings', ARRAY(
    SELECT json_build_object('villageId', village_id, 'scheduleId', schedule_id,
      'startDate', start_date, 'endDate', end_date, 'enteredOn', entered_on,
      'startsAt', ${toInstantSql('starts_at')}, 'replacedAt', ${toInstantSql('replaced_at')},
      'accessEndsAt', ${toInstantSql('access_ends_at')})
    FROM postings WHERE user_id = u.id AND village_id IS NOT NULL
    ORDER BY start_date DESC, replaced_at DESC),
  'taps', ARRAY(
    SELECT json_build_object('id', t.id, 'date', t.date, 'kind', t.kind, 'timezone', t.timezone,
      'at', ${toInstantSql('t.server_time')},
      'disallowed', (SELECT true FROM disallowed_taps WHERE tap_id = t.id) IS NOT NULL)
    FROM taps t WHERE t.user_id = u.id AND t.date BETWEEN $2 AND $3),
  'applications', ARRAY(
    SELECT json_build_object('type', type, 'part', part,
      'startDate', lower(covered_dates), 'endDate', upper(covered_dates) - 1)
    FROM applications
    WHERE user_id = u.id AND status = 'approved' AND end_date >= $2
      AND covered_dates && daterange($2, $3, '[]')),
  'recaps', ARRAY(
    SELECT json_build_object('month', r.month, 'villageId', r.village_id, 'rates', r.rates,
      'version', r.version, 'isFinal', coalesce(m.is_final, false))
    FROM recaps r LEFT JOIN village_months m USING (village_id, month)
    WHERE r.user_id = u.id AND r.month BETWEEN left($2::text, 7) AND left($3::text, 7)))`;

/** One statement, so that a tap pays for one round trip and every fact is from one snapshot. */
export const FACTS_QUERY = prepareStatement(`
  SELECT
  array_to_json(ARRAY(
    SELECT ${VILLAGE_JSON} FROM zoned_regions v
    WHERE v.id = ANY(ARRAY(SELECT village_id FROM postings WHERE user_id = ANY(${USER_IDS})))
  )) AS villages,
  array_to_json(ARRAY(SELECT ${PERSON_JSON} FROM users u WHERE u.id = ANY(${USER_IDS}))) AS people`);
