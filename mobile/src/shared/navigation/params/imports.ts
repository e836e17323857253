import type { ImportKind } from '@tapak/core/api/imports';

export type ImportParams = {
  Import: { kind?: ImportKind } | undefined;
};
