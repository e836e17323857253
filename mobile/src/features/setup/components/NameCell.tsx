import type { ReactElement } from 'react';
import { AppText } from '../../../shared/components';

/** The cell that identifies a table's row. */
export function NameCell({ name }: { name: string }): ReactElement {
  return (
    <AppText variant="small" weight="semibold">
      {name}
    </AppText>
  );
}
