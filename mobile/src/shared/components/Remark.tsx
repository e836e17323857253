import type { ReactElement } from 'react';
import type { Tone } from '../theme';
import { AppText } from './AppText';

/** A short colored line below a value, such as "Late 15 min". */
export function Remark({ text, tone = 'warning' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <AppText variant="caption" weight="semibold" color={tone}>
      {text}
    </AppText>
  );
}
