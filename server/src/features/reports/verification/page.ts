import type { RegionTerms } from '@tapak/core/api/auth';
import type { FinalReport } from '@tapak/core/api/reports';
import { fillTemplate, type Language } from '@tapak/core/language';
import { TIME_ZONES, type TimeZone } from '@tapak/core/time';
import { formatMonth, LOCALES } from '../../../date-format';
import { COLORS } from '../../../print/print-colors';
import { getRegionTitle, getVillageTitle } from '../../../print/region-titles';
import { PAGE_CSS } from './page-css';
import { PAGE_TEXTS, VERDICT_TEXTS, type Verdict } from './texts';

/** Everything that the public page may show. It holds no name or figure of a person. */
export interface PublicReport extends Pick<
  FinalReport,
  'id' | 'month' | 'revision' | 'number' | 'status' | 'finalisedAt' | 'chainHead'
> {
  latestRevision: number;
  pdfSha256: string;
  villageName: string;
  subdistrictName: string;
  regencyName: string;
  timezone: TimeZone;
  terms: RegionTerms;
}

const VERDICT_ICONS: Record<Verdict, { tone: string; path: string }> = {
  current: { tone: 'success', path: 'M5 12.5l4.5 4.5L19 7.5' },
  reopened: { tone: 'warning', path: 'M12 5v9M12 19v.01' },
  superseded: { tone: 'warning', path: 'M12 5v9M12 19v.01' },
  unknown: { tone: 'danger', path: 'M6 6l12 12M18 6L6 18' },
};
const BRAND_MARK = `<svg aria-hidden="true" width="44" height="44" viewBox="-72 -72 144 144">
  <rect x="-72" y="-72" width="144" height="144" rx="36" fill="#FFFFFF"/>
  <path d="M0 50C-9 41-39 14-39-11a39 39 0 0 1 78 0C39 14 9 41 0 50Z" fill="${COLORS.primary}"/>
  <path d="M-17-10L-5 2L18-22" fill="none" stroke="#FFFFFF" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderDetails(report: PublicReport, language: Language): string {
  const { terms, timezone, subdistrictName } = report;
  const month = formatMonth(report.month, language);
  const finalisedAt = new Date(report.finalisedAt).toLocaleString(LOCALES[language], {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: timezone,
  });
  const village = getVillageTitle({ name: report.villageName, subdistrictName }, terms);
  const regency = getRegionTitle('regency', report.regencyName, terms);
  const renderRow = (label: keyof typeof PAGE_TEXTS, valueHtml: string | number): string =>
    `<div><dt>${PAGE_TEXTS[label][language]}</dt><dd>${valueHtml}</dd></div>`;

  return `<section>
  <h2>${PAGE_TEXTS.report[language]}<br>${month}</h2>
  <p>${escapeHtml(`${village}, ${regency}`)}</p>
  <dl>
    ${renderRow('number', escapeHtml(report.number))}
    ${renderRow('revision', report.revision)}
    ${renderRow('finalisedAt', `${finalisedAt} ${TIME_ZONES[timezone].abbreviation}`)}
    ${renderRow('chainHead', `<code>${escapeHtml(report.chainHead)}</code>`)}
    ${renderRow('pdfDigest', `<code>${report.pdfSha256}</code>`)}
  </dl>
</section>
<a href="/app/final-reports/${report.id}">${PAGE_TEXTS.openOriginal[language]}</a>
<p>${PAGE_TEXTS.signInHint[language]}</p>`;
}

/** A page with no script. `report` is null for a code that this server never issued. */
export function renderVerificationPage(report: PublicReport | null, language: Language): string {
  const verdict = report?.status ?? 'unknown';
  const { title, message } = VERDICT_TEXTS[verdict];
  const icon = VERDICT_ICONS[verdict];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="/app/favicon.ico">
<title>${title[language]} · Tapak</title>
<style>${PAGE_CSS}</style>
</head>
<body>
<header>${BRAND_MARK}<span><strong>Tapak</strong> ${PAGE_TEXTS.title[language]}</span></header>
<main>
<section class="verdict ${icon.tone}">
  <svg aria-hidden="true" width="72" height="72" viewBox="0 0 24 24" fill="none" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"><path d="${icon.path}"/></svg>
  <h1>${title[language]}</h1>
  <p>${fillTemplate(message[language], { latestRevision: report?.latestRevision })}</p>
</section>
${report ? renderDetails(report, language) : ''}
</main>
</body>
</html>`;
}
