import type { Office } from '@tapak/core/api/attendance';
import { computeDistanceM } from '@tapak/core/rules/geofence';
import { TIME_ZONES } from '@tapak/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { OfficeWrite } from '../../../records/settings/store-offices';
import type { PlanInput } from '../plan';
import { RegionIndex } from '../regions/region-index';
import { createVillageResolver } from '../regions/village-resolver';
import { formatLocation, type ImportReport, type RowSummary } from '../report';
import { readDataRows } from '../tables/read-data-rows';
import { OFFICE_COLUMNS, OFFICE_LAYOUT } from './columns';
import { findMedianPin, isAcrossEquator, reportUnlikelyPins } from './pin-checks';
import { readOffice, type ParsedOffice } from './read-offices';

interface OfficeRow extends RowSummary {
  villageId: string;
  villageName: string;
  office: ParsedOffice;
}

// A spreadsheet rounds coordinates, which moves a pin by less than this.
const MIN_MOVE_M = 1;

function listChanges(
  report: ImportReport,
  stored: Office,
  { pin, radiusM, timezone }: ParsedOffice,
): string[] {
  const changes: string[] = [];
  const distanceM = pin ? computeDistanceM(pin, stored) : 0;
  if (distanceM >= MIN_MOVE_M)
    changes.push(
      report.formatNote('pin_moved', {
        distanceM: Math.round(distanceM).toLocaleString(report.language),
      }),
    );
  if (radiusM && radiusM !== stored.radiusM) {
    changes.push(
      report.formatChange(OFFICE_COLUMNS.radiusM, `${stored.radiusM} m`, `${radiusM} m`),
    );
  }
  if (timezone && timezone !== stored.timezone) {
    const before = TIME_ZONES[stored.timezone].abbreviation;
    changes.push(
      report.formatChange(OFFICE_COLUMNS.timezone, before, TIME_ZONES[timezone].abbreviation),
    );
  }
  return changes;
}

/** One row for each village. */
async function readOfficeRows(input: PlanInput, report: ImportReport): Promise<OfficeRow[]> {
  const index = new RegionIndex(input.regions, input.terms);
  const resolveVillage = createVillageResolver(input, index, report);
  const rowsByVillage = new Map<string, OfficeRow>();
  for (const row of await readDataRows(input, OFFICE_LAYOUT, report)) {
    const { location, values } = row;
    const village = resolveVillage(row);
    if (village === 'urban_ward') {
      report.addSkip(
        { location, title: values.village ?? values.villageCode ?? '', subtitle: '' },
        village,
      );
      continue;
    }
    const office = report.attemptRow(location, () => readOffice(values));
    if (!village || !office) continue;

    const subtitle = office.pin ? `${office.pin.lat.toFixed(5)}, ${office.pin.lng.toFixed(5)}` : '';
    const officeRow = {
      location,
      title: index.describeRegion(village),
      subtitle,
      villageId: village.id,
      villageName: village.name,
      office,
    };
    const firstRow = rowsByVillage.get(village.id);
    if (!firstRow) {
      rowsByVillage.set(village.id, officeRow);
      continue;
    }
    const params = {
      column: OFFICE_COLUMNS.village,
      value: village.name,
      otherRow: formatLocation(firstRow.location),
    };
    if (isDeepStrictEqual(firstRow.office, office))
      report.addSkip(officeRow, 'repeated_row', params);
    else report.addProblem(location, 'repeated_value', params);
  }
  return [...rowsByVillage.values()];
}

export async function planOffices(
  input: PlanInput<Office[]>,
  report: ImportReport,
): Promise<OfficeWrite[]> {
  const rows = await readOfficeRows(input, report);
  const storedOffices = new Map(input.stored.map((office) => [office.villageId, office]));
  const pinnedOffices = rows.flatMap(({ villageName, office: { pin } }) =>
    pin ? [{ villageName, pin }] : [],
  );
  const medianPin = findMedianPin([...input.stored, ...pinnedOffices.map(({ pin }) => pin)]);
  reportUnlikelyPins(pinnedOffices, medianPin, report);

  const writes: OfficeWrite[] = [];
  for (const row of rows) {
    const { pin, ...settings } = row.office;
    const stored = storedOffices.get(row.villageId);
    const changes = stored ? listChanges(report, stored, row.office) : [];
    if (pin && isAcrossEquator(pin, medianPin)) {
      report.addProblem(row.location, 'wrong_hemisphere', { value: pin.lat });
    } else if (!stored && !pin) {
      report.addSkip(row, 'no_coordinates');
    } else if (stored && changes.length === 0) {
      report.addEntry('unchanged', row);
    } else {
      report.addEntry(stored ? 'updated' : 'created', row, changes);
      writes.push({ villageId: row.villageId, ...pin, ...settings });
    }
  }
  return writes;
}
