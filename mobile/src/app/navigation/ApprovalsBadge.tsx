import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useApprovalCount } from '../../features/applications/hooks/useApprovalCount';
import { CountBadge } from '../../shared/components';

export function ApprovalsBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <CountBadge count={useApprovalCount()} style={style} />;
}
