export const attendanceStrings = { en: {}, id: {} };
