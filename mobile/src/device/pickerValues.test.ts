import {
  clampPickerValue,
  formatPickerValue,
  parsePickerValue,
  toPickerLimits,
} from './pickerValues';

describe('picker values', () => {
  it.each([
    ['date', '2027-02-01'],
    ['date', '1964-12-31'],
    ['time', '00:00'],
    ['time', '23:59'],
  ])('round-trips the %s %s', (mode, value) => {
    expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
  });

  it('includes both limit dates in the range', () => {
    const date = '2027-02-01';
    const { minimumDate, maximumDate } = toPickerLimits({
      mode: 'date',
      minDate: date,
      maxDate: date,
    });
    const instant = parsePickerValue('date', date).getTime();
    expect(instant).toBeGreaterThan(minimumDate.getTime());
    expect(instant).toBeLessThan(maximumDate.getTime());
  });

  it('includes a birth date before 1970 if only maxDate is given', () => {
    const { minimumDate } = toPickerLimits({ mode: 'date', maxDate: '2027-02-01' });
    expect(minimumDate.getTime()).toBeLessThan(Date.parse('1950-01-01'));
  });

  it('moves a value before minDate to minDate', () => {
    expect(clampPickerValue({ value: '2027-02-01', minDate: '2027-02-08' })).toBe('2027-02-08');
  });
});
