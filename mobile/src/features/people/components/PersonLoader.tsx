import type { Person } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { FormFallback } from '../../../shared/forms';
import { useGetPersonQuery } from '../services/peopleEndpoints';

interface PersonLoaderProps {
  userId: string;
  title: string;
  children(person: Person): ReactElement;
}

/** Mounts a form screen once the record that supplies its default values has loaded. */
export function PersonLoader({ userId, title, children }: PersonLoaderProps): ReactElement {
  const query = useGetPersonQuery(userId);
  if (query.currentData) return children(query.currentData);
  return <FormFallback title={title} query={query} />;
}
