import type { ReactNode } from 'react';
import type { ReviewFilter } from '../../services/reviewEndpoints';

export interface ReviewListProps {
  filter: ReviewFilter;
  header: ReactNode;
  onRefreshHeader(): unknown;
}
