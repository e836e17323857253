import type { TapKind } from '@tapak/core/rules/tap';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

export const TAP_BADGES: Record<TapKind, { icon: IconName; tone: Tone }> = {
  in: { icon: 'login', tone: 'success' },
  out: { icon: 'logout', tone: 'warning' },
};
