import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import VirtualList from '../components/layout/VirtualList';
import IconButton from '../components/ui/IconButton';
import SurfaceCard from '../components/ui/SurfaceCard';
import Typography from '../components/ui/Typography';
import { useWorkspace } from '../context/WorkspaceContext';
import type { TabScreenProps } from '../navigation/routes';

export default function GigListScreen({ navigation }: TabScreenProps<'Gigs'>): ReactNode {
  const gigs = useWorkspace((workspace) => workspace.gigs);
  return (
    <ScreenScaffold
      header={
        <ScreenHeader
          title="Gigs"
          actions={
            <IconButton
              icon="plus"
              label="New gig"
              onPress={() => navigation.navigate('GigEditor')}
            />
          }
        />
      }
    >
      <VirtualList
        data={gigs}
        renderItem={({ item }) => (
          <SurfaceCard onPress={() => navigation.navigate('GigDetail', { gigId: item.id })}>
            <Typography>{item.title}</Typography>
          </SurfaceCard>
        )}
      />
    </ScreenScaffold>
  );
}
