import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';

export default function AgreementListScreen(): ReactNode {
  return <ScreenHeader title="Agreements" />;
}
