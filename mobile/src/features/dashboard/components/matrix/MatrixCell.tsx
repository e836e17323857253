import { useNavigation } from '@react-navigation/native';
import type { MatrixRow } from '@tapak/core/api/dashboard';
import { getDayMark } from '@tapak/core/rules/day-mark';
import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { MarkChip } from './MarkChip';

interface MatrixCellProps {
  row: MatrixRow;
  date: IsoDate;
  style: StyleProp<ViewStyle>;
}

export function MatrixCell({ row, date, style }: MatrixCellProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const day = row.days.find((candidate) => candidate.date === date);
  const mark = day && getDayMark(day);
  if (!day?.status || !mark) return <View style={style} />;

  const label = `${row.fullName}, ${formatDate(date, 'short')}: ${t(`common:dayStatus.${day.status}`)}`;
  return (
    <Touchable
      aria-label={day.excused ? `${label}, ${t('names.excused')}` : label}
      onPress={() => navigation.navigate('DayDetail', { userId: row.userId, date })}
      style={style}
    >
      <MarkChip mark={mark} isExcused={day.excused !== null} />
    </Touchable>
  );
}
