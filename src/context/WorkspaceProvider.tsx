import { useState, type ReactNode } from 'react';
import type { Services } from '../services/Services';
import { createRuntime } from './runtime';
import { WorkspaceContext } from './WorkspaceContext';

interface Props {
  services: Services;
  children: ReactNode;
}

export default function WorkspaceProvider({ services, children }: Props): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  return <WorkspaceContext value={runtime}>{children}</WorkspaceContext>;
}
