import { addMonths, getMonth, listMonths, type IsoMonth } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useOfficeToday } from '../hooks';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FlexRow } from './flexLayout';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const MIN_MONTH: IsoMonth = '2000-01';

interface MonthPickerProps {
  month: IsoMonth;
  onChange(month: IsoMonth): void;
}

function getYear(month: IsoMonth): number {
  return Number(month.slice(0, 4));
}

function MonthGrid({ month, onChange }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useOfficeToday());
  const [year, setYear] = useState(getYear(month));
  return (
    <>
      <FlexRow justify="space-between">
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('previousYear')}
          disabled={year <= getYear(MIN_MONTH)}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="subheading">{year}</AppText>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('nextYear')}
          disabled={year >= getYear(currentMonth)}
          onPress={() => setYear(year + 1)}
        />
      </FlexRow>
      <FlexRow wrap gap="sm">
        {listMonths(`${year}-01-01`, `${year}-12-31`).map((option) => (
          <Button
            key={option}
            label={formatMonth(option, 'short')}
            accessibilityLabel={formatMonth(option)}
            variant={option === month ? 'primary' : 'tonal'}
            disabled={option < MIN_MONTH || option > currentMonth}
            onPress={() => onChange(option)}
            style={styles.gridCell}
          />
        ))}
      </FlexRow>
    </>
  );
}

/** Offers the months up to the current one. */
export function MonthPicker({ month, onChange }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useOfficeToday());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('previousMonth')}
        disabled={month <= MIN_MONTH}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        accessibilityHint={t('chooseMonth')}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <AppText variant="subheading" align="center" style={styles.titleText}>
          {formatMonth(month)}
        </AppText>
        <Icon name="menu-down" size={20} />
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('nextMonth')}
        disabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isOpen && (
        <Sheet title={t('chooseMonth')} onClose={() => setIsOpen(false)}>
          <MonthGrid
            month={month}
            onChange={(chosenMonth) => {
              setIsOpen(false);
              onChange(chosenMonth);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the chevrons, not their touch targets, with the parent's padding.
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -SPACE.sm,
  },
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  titleText: { flexShrink: 1 },
  gridCell: { flexGrow: 1, flexBasis: '30%' },
});
