import type { PersonTap } from '@tapak/core/api/review';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

export const REVIEW_BADGES = {
  unchecked: { tone: 'warning', icon: 'flag' },
  checked: { tone: 'success', icon: 'check' },
  disallowed: { tone: 'danger', icon: 'cancel' },
  restored: { tone: 'primary', icon: 'undo-variant' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export type ReviewState = keyof typeof REVIEW_BADGES;

/** Null for an allowed tap with no flag. */
export function getReviewState({ tap, needsCheck }: PersonTap): ReviewState | null {
  if (tap.disallowed) return 'disallowed';
  if (tap.flags.length === 0) return null;
  return needsCheck ? 'unchecked' : 'checked';
}
