import { useLocale } from '../../components/LocaleContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import {
  dismissCoachPrompt,
  getCoachPrompts,
  type CoachPrompt,
  type CoachRuleId,
  type CoachTarget,
} from '../../rules/coach';
import type { Id, Timestamp } from '../../rules/records';
import { useActions } from '../useActions';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

interface Coach {
  prompts: readonly CoachPrompt[];
  openTarget: (target: CoachTarget) => void;
  dismissPrompt: (ruleId: CoachRuleId) => void;
}

export function useCoach(gigId: Id, now: Timestamp): Coach {
  // The coach rules read most collections, so this subscribes to the whole workspace.
  const workspace = useWorkspace((state) => state);
  const locale = useLocale();
  const navigation = useWorkspaceNavigation();
  const { runAction } = useActions();

  function openTarget(target: CoachTarget): void {
    switch (target.type) {
      case 'brief':
        return navigation.navigate('GigEditor', { gigId, focusField: 'brief' });
      case 'budget':
        return navigation.navigate('GigEditor', { gigId, focusField: 'budgetMin' });
      case 'pitch':
        return navigation.navigate('PitchDetail', { pitchId: target.pitchId });
      case 'terms':
        return navigation.navigate('AgreementDetail', {
          agreementId: target.agreementId,
          editsPaymentTerms: true,
        });
      case 'payment_links':
        return navigation.navigate('PaymentLinkEditor');
    }
  }

  return {
    prompts: getCoachPrompts(workspace, gigId, { now, locale }),
    openTarget,
    dismissPrompt: (ruleId) => runAction(dismissCoachPrompt, { gigId, ruleId }),
  };
}
