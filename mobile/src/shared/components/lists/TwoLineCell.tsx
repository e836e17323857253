import type { ReactElement } from 'react';
import { AppText } from '../AppText';

/** A cell with a second line, such as a name above a position. */
export function TwoLineCell({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string | null;
}): ReactElement {
  return (
    <>
      <AppText variant="small" weight="bold">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}
