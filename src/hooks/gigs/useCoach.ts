import { useLocale } from '../../components/LocaleContext';
import {
  dismissCoachPrompt,
  getCoachPrompts,
  type CoachPrompt,
  type CoachRuleId,
  type CoachTarget,
} from '../../rules/coach';
import type { Id, Timestamp } from '../../rules/records';
import type { Workspace } from '../../rules/workspace';
import { useActions } from '../useActions';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

interface Coach {
  prompts: readonly CoachPrompt[];
  openTarget: (target: CoachTarget) => void;
  dismissPrompt: (ruleId: CoachRuleId) => void;
}

export function useCoach(workspace: Workspace, gigId: Id, now: Timestamp): Coach {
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
