// What the loaders give the document builders. It is all plain data, so that it can be stored as
// JSON and passed to a worker thread.
import type { RegionTerms } from '@tapak/core/api/auth';
import type { Personnel } from '@tapak/core/api/people';
import type { Paper } from '@tapak/core/api/regency-settings';
import type { OfficialFigures } from '@tapak/core/api/reports';
import type { ExcusePart } from '@tapak/core/rules/day';
import type { DateRange } from '@tapak/core/rules/facts';
import type { StaffMember } from '@tapak/core/rules/positions';
import type { DeductionRates } from '@tapak/core/rules/recap';
import type { RegionTotals } from '@tapak/core/rules/region-totals';
import type { OfficialChange } from '@tapak/core/rules/report-changes';
import type { ReportState } from '@tapak/core/rules/report-state';
import type { RegionType } from '@tapak/core/rules/scope';
import type { TapFlag, TapKind } from '@tapak/core/rules/tap';
import type { ClockTime, IsoDate, IsoMonth, TimeZone } from '@tapak/core/time';

/** The region whose letterhead a document has, with its regency's settings. */
export interface Issuer {
  id: string;
  type: RegionType;
  name: string;
  code: string | null;
  address: string | null;
  timezone: TimeZone;
  subdistrictName: string | null;
  regencyName: string;
  signerName: string | null;
  signerTitle: string | null;
  signerNip: string | null;
  letterhead: string | null;
  agencyName: string;
  paper: Paper;
  terms: RegionTerms;
  logoJpeg: Uint8Array | null;
}

export interface Signer {
  title: string;
  /** Null where the post is vacant. */
  name: string | null;
  /** `NIP. …` or `NIPD. …` */
  identifier: string | null;
}

export interface Signers {
  /** The Head, the Camat or the agency's chief. */
  head: Signer;
  /** Null above the village level. */
  secretary: Signer | null;
}

export interface DocumentOrigin {
  issuer: Issuer;
  signers: Signers;
  createdAt: Date;
}

export interface ReportOfficial extends OfficialFigures {
  employeeId: string;
  nip: string | null;
  nipd: string | null;
  /** One result of `formatDayMark` for each date of the month. */
  marks: string[];
}

export interface ReportDispensation extends DateRange {
  id: string;
  regionType: RegionType;
  regionName: string;
  part: ExcusePart;
  reason: string;
}

export interface VillageIdentity {
  id: string;
  name: string;
  code: string | null;
  subdistrictId: string;
  subdistrictName: string;
}

/** A village's month. A final report stores it, and the regions above then read that copy. */
export interface VillageContent extends VillageIdentity {
  state: ReportState;
  /** Of the last final report. */
  revision: number | null;
  totals: RegionTotals;
  officials: ReportOfficial[];
  rates: DeductionRates | null;
  dispensations: ReportDispensation[];
}

export interface TapLogEntry {
  fullName: string;
  employeeId: string;
  date: IsoDate;
  time: ClockTime;
  timezone: TimeZone;
  kind: TapKind;
  lateMin: number;
  earlyMin: number;
  distanceM: number;
  flags: TapFlag[];
  isDisallowed: boolean;
}

export interface RevisionDetails {
  revision: number;
  reason: string;
  changes: OfficialChange[];
}

export interface Certification {
  verificationUrl: string;
  chainHead: string;
}

export interface RecapData extends DocumentOrigin {
  month: IsoMonth;
  villages: VillageContent[];
  holidays: { date: IsoDate; name: string }[];
  /** Loaded only for a village's workbook. */
  taps: TapLogEntry[];
  /** Set for a village whose month has been reopened. */
  revisionDetails: RevisionDetails | null;
  /** Set for a village's final report. */
  certification: Certification | null;
}

export interface RegisterEntry extends StaffMember, Omit<Personnel, 'nik' | 'phone' | 'address'> {
  status: 'active' | 'transferred' | 'deactivated';
}

export interface RegisterVillage extends VillageIdentity {
  entries: RegisterEntry[];
}

export interface RegisterData extends DocumentOrigin {
  villages: RegisterVillage[];
}
