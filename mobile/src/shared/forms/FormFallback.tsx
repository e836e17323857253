import type { ReactElement } from 'react';
import { QueryFallback, ScreenFrame, type QueryResult } from '../components';

/** The skeleton or failure that a form screen shows until its record has loaded. */
export function FormFallback({
  title,
  query,
}: {
  title: string;
  query: QueryResult<unknown>;
}): ReactElement {
  return (
    <ScreenFrame title={title}>
      <QueryFallback query={query} skeletonHeights={[280, 200]} />
    </ScreenFrame>
  );
}
