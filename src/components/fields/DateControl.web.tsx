import type { CSSProperties, ReactNode } from 'react';
import type { DateControlProps } from './DateControl';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export default function DateControl({ label, value, onChange }: DateControlProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      onClick={(event) => event.currentTarget.showPicker()}
      style={INPUT_STYLE}
    />
  );
}
