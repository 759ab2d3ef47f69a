import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import ActionButton from '../components/ui/ActionButton';
import SectionHeading from '../components/ui/SectionHeading';
import SurfaceCard from '../components/ui/SurfaceCard';
import Typography from '../components/ui/Typography';
import type { WorkspaceScreenProps } from '../navigation/routes';

const SECTIONS = [
  {
    title: 'Your data stays on this device',
    text: 'Handsel has no account, server, ads or analytics. Your profile, gigs, pitches, agreements and messages leave the app only when you copy, share or export them.',
  },
  {
    title: 'Backups are up to you',
    text: 'We hold no copy, so removing the app or losing this device erases your data. An export is the only backup. The file isn’t encrypted: anyone who has it can read it.',
  },
  {
    title: 'Reminders',
    text: 'Reminders are scheduled on this device. They can show details of your work on the lock screen. You can turn them off in your device’s settings.',
  },
  {
    title: 'Payments and work',
    text: 'Handsel charges no fee, processes no payment and receives no work. You arrange both directly with the other party. An agreement here is your own record, and coaching tips aren’t legal or financial advice.',
  },
  {
    title: 'Premium subscriptions',
    text: 'Your app store bills Premium under its own terms, and we never see your payment details. It renews automatically unless you cancel at least 24 hours before the trial or current period ends. If it ends, you keep all your data.',
  },
] as const;

export default function PrivacyTermsScreen({
  navigation,
}: WorkspaceScreenProps<'PrivacyTerms'>): ReactNode {
  return (
    <ScreenScaffold header={<ScreenHeader title="Privacy and terms" onBack={navigation.goBack} />}>
      <ScrollBody>
        {SECTIONS.map(({ title, text }) => (
          <SurfaceCard key={title}>
            <SectionHeading title={title} />
            <Typography color="muted">{text}</Typography>
          </SurfaceCard>
        ))}
        <ActionButton variant="tonal" label="Done" onPress={navigation.goBack} />
      </ScrollBody>
    </ScreenScaffold>
  );
}
