import type { ReactNode } from 'react';
import Typography from '../ui/Typography';

interface Props {
  label: string;
  hasError: boolean;
}

/** Replaces a floating label with large text. The control provides the accessible name. */
export default function StackedLabel({ label, hasError }: Props): ReactNode {
  return (
    <Typography aria-hidden variant="captionBold" color={hasError ? 'error' : 'text'}>
      {label}
    </Typography>
  );
}
