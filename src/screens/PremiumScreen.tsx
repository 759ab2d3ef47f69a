import type { ReactNode } from 'react';
import NoticeBanner from '../components/feedback/NoticeBanner';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import OfferList from '../components/premium/OfferList';
import PremiumActions from '../components/premium/PremiumActions';
import PremiumBenefits from '../components/premium/PremiumBenefits';
import SubscribedView from '../components/premium/SubscribedView';
import ActionButton from '../components/ui/ActionButton';
import { useWorkspace } from '../context/WorkspaceContext';
import { useOffers } from '../hooks/premium/useOffers';
import { usePlanStatus } from '../hooks/premium/usePlanStatus';
import { useSubscription } from '../hooks/premium/useSubscription';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { countActiveGigs } from '../rules/plan';
import { describeActiveGigLimit } from '../rules/premium/planStatus';

export default function PremiumScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'Premium'>): ReactNode {
  const status = usePlanStatus();
  const activeGigCount = useWorkspace((workspace) => countActiveGigs(workspace.gigs));
  const { offers, selectedOffer, selectOffer, reloadOffers } = useOffers();
  const closeScreen = useCloseScreen();
  const { pendingTask, purchaseProduct, restorePurchases, manageSubscription } =
    useSubscription(closeScreen);

  if (status.state === 'premium') {
    return (
      <SubscribedView
        description={status.description}
        isRestoring={pendingTask === 'restore'}
        onRestore={restorePurchases}
        onManage={manageSubscription}
        onBack={closeScreen}
      />
    );
  }

  const footer =
    offers?.length === 0 ? (
      <ActionButton label="Try again" onPress={reloadOffers} />
    ) : (
      <ActionButton
        label="Subscribe"
        isBusy={pendingTask === 'purchase'}
        isDisabled={!selectedOffer || pendingTask === 'restore'}
        onPress={() => selectedOffer && purchaseProduct(selectedOffer.productId)}
      />
    );

  return (
    <ScreenScaffold header={<ScreenHeader title="Premium" onBack={closeScreen} />} footer={footer}>
      <ScrollBody>
        {route.params?.isLimitReached && (
          <NoticeBanner
            tone="warning"
            icon="lock-outline"
            title="The free plan includes one active gig"
            message={describeActiveGigLimit(status, activeGigCount)}
          />
        )}
        <PremiumBenefits />
        <OfferList offers={offers} selectedOffer={selectedOffer} onSelect={selectOffer} />
        <PremiumActions
          isPurchasing={pendingTask === 'purchase'}
          isRestoring={pendingTask === 'restore'}
          onRestore={restorePurchases}
          onContinueFree={closeScreen}
          onOpenPrivacyTerms={() => navigation.navigate('PrivacyTerms')}
        />
      </ScrollBody>
    </ScreenScaffold>
  );
}
