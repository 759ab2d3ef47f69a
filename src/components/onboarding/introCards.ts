import type { IconName } from '../ui/GlyphIcon';

export interface IntroCardContent {
  title: string;
  message: string;
  points: readonly { icon: IconName; label: string }[];
}

export const INTRO_CARDS: readonly IntroCardContent[] = [
  {
    title: 'One workspace for every gig',
    message:
      'Whether you are hiring or pitching, follow each job from the first idea to the last milestone.',
    points: [
      { icon: 'briefcase-outline', label: 'Capture the gig' },
      { icon: 'email-outline', label: 'Compare the pitches' },
      { icon: 'handshake-outline', label: 'Agree the terms' },
    ],
  },
  {
    title: 'Pay directly, with no fees',
    message:
      'You arrange payment and deliver work between yourselves. Handsel never touches the money.',
    points: [
      { icon: 'cash-multiple', label: 'No platform fee' },
      { icon: 'link-variant', label: 'Your own payment links' },
      { icon: 'flag-checkered', label: 'Upfront or by milestone' },
    ],
  },
  {
    title: 'Private, on your device',
    message:
      'Your gigs, pitches and agreements stay here. They leave only when you share or export them.',
    points: [
      { icon: 'account-off-outline', label: 'No account' },
      { icon: 'eye-off-outline', label: 'No tracking' },
      { icon: 'airplane', label: 'Works offline' },
    ],
  },
];
