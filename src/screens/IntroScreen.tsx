import { useState, type ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import { INTRO_CARDS } from '../components/onboarding/introCards';
import IntroPager from '../components/onboarding/IntroPager';
import PageIndicator from '../components/onboarding/PageIndicator';
import ActionButton from '../components/ui/ActionButton';
import type { WelcomeScreenProps } from '../navigation/routes';

export default function IntroScreen({ navigation }: WelcomeScreenProps<'Intro'>): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const openProfileSetup = (): void => navigation.navigate('ProfileSetup');
  const isLastPage = pageIndex === INTRO_CARDS.length - 1;

  return (
    <ScreenScaffold
      header={
        <ScreenHeader
          title="Handsel"
          actions={
            <ActionButton variant="mutedText" isCompact label="Skip" onPress={openProfileSetup} />
          }
        />
      }
      footer={
        <>
          <PageIndicator pageIndex={pageIndex} pageCount={INTRO_CARDS.length} />
          <ActionButton
            label={isLastPage ? 'Get started' : 'Next'}
            onPress={isLastPage ? openProfileSetup : () => setPageIndex(pageIndex + 1)}
          />
        </>
      }
    >
      <IntroPager pageIndex={pageIndex} onPageChange={setPageIndex} />
    </ScreenScaffold>
  );
}
