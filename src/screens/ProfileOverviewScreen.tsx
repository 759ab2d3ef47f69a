import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';

export default function ProfileOverviewScreen(): ReactNode {
  return <ScreenHeader title="Profile" />;
}
