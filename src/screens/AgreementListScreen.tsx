import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AgreementCard from '../components/agreements/AgreementCard';
import DueSoonBanner from '../components/agreements/DueSoonBanner';
import EmptyState from '../components/feedback/EmptyState';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import VirtualList from '../components/layout/VirtualList';
import ActionButton from '../components/ui/ActionButton';
import Typography from '../components/ui/Typography';
import { useNow } from '../context/useNow';
import { useWorkspace } from '../context/WorkspaceContext';
import { useDueSoonFallback } from '../hooks/reminders/useDueSoonFallback';
import type { TabScreenProps } from '../navigation/routes';
import { listAgreementRows, type AgreementListRow } from '../rules/agreements/agreementList';
import { findById } from '../rules/collections';
import { getAgreementMilestones } from '../rules/queries';
import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';

export default function AgreementListScreen({
  navigation,
}: TabScreenProps<'Agreements'>): ReactNode {
  const rows = useWorkspace((workspace) => listAgreementRows(workspace.agreements));
  const gigs = useWorkspace((workspace) => workspace.gigs);
  const milestones = useWorkspace((workspace) => workspace.milestones);
  const now = useNow();
  const dueItems = useDueSoonFallback(now);

  function renderRow({ item: row }: { item: AgreementListRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <Typography
          role="heading"
          aria-level={2}
          variant="label"
          color="muted"
          style={styles.heading}
        >
          {row.title}
        </Typography>
      );
    }
    const { id: agreementId, gigId } = row.agreement;
    return (
      <View style={styles.row}>
        <AgreementCard
          agreement={row.agreement}
          gigTitle={findById(gigs, gigId)?.title ?? ''}
          milestones={getAgreementMilestones({ milestones }, agreementId)}
          now={now}
          onPress={() => navigation.navigate('AgreementDetail', { agreementId })}
        />
      </View>
    );
  }

  return (
    <ScreenScaffold header={<ScreenHeader title="Agreements" />}>
      {rows.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="handshake-outline"
            title="No agreements yet"
            message="Accept a pitch to start an agreement."
          >
            <ActionButton label="Go to your gigs" onPress={() => navigation.navigate('Gigs')} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <VirtualList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => (row.type === 'heading' ? row.title : row.agreement.id)}
          getItemType={(row) => row.type}
          contentContainerStyle={layout.pageMargin}
          ListHeaderComponent={
            dueItems.length > 0 ? <DueSoonBanner items={dueItems} now={now} /> : null
          }
          ListHeaderComponentStyle={styles.row}
        />
      )}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
