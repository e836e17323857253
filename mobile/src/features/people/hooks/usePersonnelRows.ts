import type { Person } from '@tapak/core/api/people';
import type { IsoDate } from '@tapak/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';

export interface PersonnelRow {
  label: string;
  value: string | null;
  stacked?: boolean;
}

type PersonnelRows = Record<'identity' | 'service' | 'contact', PersonnelRow[]>;

/** Formats a record as the register's columns, which pair a place or a decree with its date. */
export function usePersonnelRows(): (personnel: Person['personnel']) => PersonnelRows {
  const { t } = useTranslation('people');
  const { formatDate } = useFormatters();

  function joinWithDate(text: string | null, date: IsoDate | null): string | null {
    return [text, date && formatDate(date)].filter(Boolean).join(', ') || null;
  }

  return (personnel) => ({
    identity: [
      ...(personnel.nik === undefined ? [] : [{ label: t('fields.nik'), value: personnel.nik }]),
      { label: t('fields.nipd'), value: personnel.nipd },
      { label: t('fields.nip'), value: personnel.nip },
      { label: t('record.birth'), value: joinWithDate(personnel.birthPlace, personnel.birthDate) },
      { label: t('fields.education'), value: personnel.education },
      { label: t('fields.gender'), value: personnel.gender && t(`gender.${personnel.gender}`) },
      { label: t('fields.religion'), value: personnel.religion },
    ],
    service: [
      { label: t('fields.rank'), value: personnel.rank },
      {
        label: t('record.appointment'),
        value: joinWithDate(personnel.appointmentNumber, personnel.appointmentDate),
      },
      {
        label: t('record.dismissal'),
        value: joinWithDate(personnel.dismissalNumber, personnel.dismissalDate),
      },
      { label: t('fields.notes'), value: personnel.notes, stacked: personnel.notes !== null },
    ],
    contact: [
      { label: t('fields.phone'), value: personnel.phone },
      { label: t('fields.address'), value: personnel.address, stacked: personnel.address !== null },
    ],
  });
}
