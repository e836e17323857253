import type { DateTimeDialogProps } from '@tapak/mobile/src/ports';
import { type ReactElement, useEffect, useRef, useState } from 'react';

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, title, minDate, maxDate, onConfirm, onCancel } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(props.value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} onClose={onCancel}>
      <form action={() => onConfirm(value)}>
        <p>{title}</p>
        <input
          required
          type={mode}
          aria-label={title}
          min={minDate}
          max={maxDate}
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
        <button>OK</button>
      </form>
    </dialog>
  );
}
