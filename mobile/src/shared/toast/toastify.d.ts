import type { ReactElement } from 'react';

export const Toast: {
  show(options: { type: 'default'; visibilityTime: number; props: unknown }): void;
};

export function ToastManager<Props>(props: {
  config: { default(toast: { props: Props; hide(): void }): ReactElement };
  useModal: boolean;
  topOffset: number;
  showProgressBar: boolean;
}): ReactElement;
