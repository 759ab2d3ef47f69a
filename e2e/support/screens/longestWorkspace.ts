import { LIMITS, type Bounds } from '../../../src/rules/limits';
import type { Workspace } from '../../../src/rules/workspace';

export const MAX_AMOUNT = '999999999999.99';
/** A sample agreement has at most three milestones, whose sum must not exceed `MAX_AMOUNT`. */
const THIRD_OF_MAX_AMOUNT = '333333333333.33';
/** Starts with one word that is wider than a phone. */
const FILLER = ` ${'Wm'.repeat(20)} and several more words of ordinary length`;

function padText(text: string, { max }: Bounds) {
  return `${text.padEnd(max - 1, FILLER)}m`;
}

function padList(items: readonly string[], count: Bounds, itemLength: Bounds) {
  return Array.from({ length: count.max }, (_, index) =>
    padText(items[index] ?? `item${index}`, itemLength),
  );
}

/** Extends every text and list of `sample` to its limit, and maximizes every number. */
export function createLongestWorkspace(sample: Workspace): Workspace {
  return {
    ...sample,
    profile: sample.profile && {
      ...sample.profile,
      displayName: padText(sample.profile.displayName, LIMITS.personName),
      bio: padText(sample.profile.bio, LIMITS.bio),
      skills: padList(sample.profile.skills, LIMITS.skillCount, LIMITS.skill),
    },
    paymentLinks: sample.paymentLinks.map((link) => ({
      ...link,
      label: padText(link.label, LIMITS.linkLabel),
      url: link.url.padEnd(LIMITS.linkUrl.max, 'w'),
    })),
    gigs: sample.gigs.map((gig) => ({
      ...gig,
      title: padText(gig.title, LIMITS.gigTitle),
      client: padText(gig.client || 'Client', LIMITS.client),
      budgetMin: THIRD_OF_MAX_AMOUNT,
      budgetMax: MAX_AMOUNT,
      durationValue: LIMITS.durationValue.max,
      location: padText('Portland', LIMITS.location),
      isRemote: false,
      tags: padList(gig.tags, LIMITS.tagCount, LIMITS.tag),
      brief: padText(gig.brief, LIMITS.brief),
    })),
    pitches: sample.pitches.map((pitch) => ({
      ...pitch,
      applicantName: padText(pitch.applicantName, LIMITS.personName),
      price: MAX_AMOUNT,
      days: LIMITS.pitchDays.max,
      message: padText(pitch.message, LIMITS.pitchMessage),
      contactNote: padText(pitch.contactNote, LIMITS.contactNote),
      privateNote: padText(pitch.privateNote, LIMITS.privateNote),
    })),
    agreements: sample.agreements.map((agreement) => ({
      ...agreement,
      counterparty: padText(agreement.counterparty, LIMITS.personName),
      scope: padText(agreement.scope, LIMITS.scope),
      amount: MAX_AMOUNT,
      paymentMethodNote: padText(agreement.paymentMethodNote, LIMITS.paymentMethodNote),
    })),
    milestones: sample.milestones.map((milestone) => ({
      ...milestone,
      title: padText(milestone.title, LIMITS.milestoneTitle),
      amount: THIRD_OF_MAX_AMOUNT,
    })),
    messages: sample.messages.map((message) => ({
      ...message,
      body: padText(message.body, LIMITS.messageBody),
    })),
    savedSearches: sample.savedSearches.map((search) => ({
      ...search,
      name: padText(search.name, LIMITS.savedSearchName),
    })),
  };
}
