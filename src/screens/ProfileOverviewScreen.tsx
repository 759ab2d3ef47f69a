import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import DataTransferCard from '../components/profile/DataTransferCard';
import PaymentLinkCard from '../components/profile/PaymentLinkCard';
import PlanCard from '../components/profile/PlanCard';
import ProfileCard from '../components/profile/ProfileCard';
import ActionButton from '../components/ui/ActionButton';
import IconButton from '../components/ui/IconButton';
import SectionHeading from '../components/ui/SectionHeading';
import SurfaceCard from '../components/ui/SurfaceCard';
import Typography from '../components/ui/Typography';
import { useProfile } from '../context/useProfile';
import { useWorkspace } from '../context/WorkspaceContext';
import { usePlanStatus } from '../hooks/premium/usePlanStatus';
import { useSubscription } from '../hooks/premium/useSubscription';
import { useDataTransfer } from '../hooks/profile/useDataTransfer';
import { usePaymentLinks } from '../hooks/profile/usePaymentLinks';
import { useActions } from '../hooks/useActions';
import { useTextSharing } from '../hooks/useTextSharing';
import type { TabScreenProps } from '../navigation/routes';
import { updatePreferences } from '../rules/profile/profileRules';

export default function ProfileOverviewScreen({
  navigation,
}: TabScreenProps<'Profile'>): ReactNode {
  const profile = useProfile();
  const areRemindersEnabled = useWorkspace(
    ({ preferences }) => preferences.premiumRemindersEnabled,
  );
  const planStatus = usePlanStatus();
  const subscription = useSubscription();
  const transfer = useDataTransfer();
  const { links, deleteLink } = usePaymentLinks();
  const { copyText, shareText } = useTextSharing();
  const { runAction } = useActions();

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label="Edit profile"
      onPress={() => navigation.navigate('ProfileEditor')}
    />
  );
  const addLinkButton = (
    <ActionButton
      isCompact
      isFlush
      variant="text"
      icon="plus"
      label="Add link"
      onPress={() => navigation.navigate('PaymentLinkEditor')}
    />
  );

  return (
    <ScreenScaffold header={<ScreenHeader title="Profile" actions={editButton} />}>
      <ScrollBody>
        <ProfileCard profile={profile} />

        <SectionHeading title="Payment links" action={addLinkButton} />
        {links.length === 0 && (
          <SurfaceCard>
            <Typography color="muted">
              No payment links yet. Add one to copy or share when it’s time to be paid.
            </Typography>
          </SurfaceCard>
        )}
        {links.map((link) => (
          <PaymentLinkCard
            key={link.id}
            link={link}
            onCopy={() => copyText(link.url)}
            onShare={() => shareText(link.url)}
            onEdit={() => navigation.navigate('PaymentLinkEditor', { linkId: link.id })}
            onDelete={() => deleteLink(link.id)}
          />
        ))}

        <SectionHeading title="Your plan" />
        <PlanCard
          status={planStatus}
          isRestoring={subscription.pendingTask === 'restore'}
          areRemindersEnabled={areRemindersEnabled}
          onOpenPremium={() => navigation.navigate('Premium')}
          onRestore={subscription.restorePurchases}
          onManage={subscription.manageSubscription}
          onRemindersChange={(premiumRemindersEnabled) =>
            runAction(updatePreferences, { premiumRemindersEnabled })
          }
        />

        <SectionHeading title="Your data" />
        <DataTransferCard
          transfer={transfer}
          onOpenPrivacyTerms={() => navigation.navigate('PrivacyTerms')}
        />
      </ScrollBody>
    </ScreenScaffold>
  );
}
