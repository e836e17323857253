export type ImportParams = {
  Import: { kind?: 'regions' | 'offices' | 'staff' | 'holidays' } | undefined;
};
