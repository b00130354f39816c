import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../../src/device/views';

export function DatePicker({
  initialDate,
  maxDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return createPortal(
    <dialog ref={(dialog) => dialog?.showModal()} className="date-picker" onCancel={onCancel}>
      <form action={() => onConfirm(date)}>
        <input
          required
          type="date"
          aria-label="Calendar"
          max={maxDate}
          value={date}
          onChange={({ target }) => setDate(target.value)}
        />
        <button>{confirmLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
