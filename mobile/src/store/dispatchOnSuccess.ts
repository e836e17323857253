import type { UnknownAction } from '@reduxjs/toolkit';

interface RequestLifecycle<Data> {
  dispatch(action: UnknownAction): unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Returns an `onQueryStarted` handler. It ignores a failure, which the endpoint's hook reports. */
export function dispatchOnSuccess<Data>(
  createAction: (data: Data) => UnknownAction,
): (argument: unknown, lifecycle: RequestLifecycle<Data>) => Promise<void> {
  return async (_argument, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (result) dispatch(createAction(result.data));
  };
}
