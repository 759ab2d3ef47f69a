import { addHours } from '../../src/rules/dates';
import type { Workspace } from '../../src/rules/workspace';
import { EMPTY_FILTERS } from '../../src/search/filters';
import { buildGig, buildPitch, buildWorkspace, NOW } from './builders';

export const TITLES = {
  logo: 'Café logo',
  site: 'WordPress booking site',
  cards: 'Loyalty cards',
  shelves: 'Shop shelves',
  cart: 'Logo for a cart',
};

export const SAVED_SEARCH = {
  id: 'search-1',
  name: 'Design logos',
  query: 'logo',
  filters: { ...EMPTY_FILTERS, categories: ['design'] },
  order: 'newest',
} as const;

function getPastTimestamp(dayCount: number) {
  return addHours(NOW, -24 * dayCount);
}

function buildTimestamps(ageInDays: number) {
  return { createdAt: getPastTimestamp(ageInDays), updatedAt: getPastTimestamp(ageInDays) };
}

/** Returns five gigs that every filter and every order arranges differently. */
export function buildGigListWorkspace(overrides: Partial<Workspace> = {}) {
  return buildWorkspace({
    gigs: [
      buildGig({
        id: 'logo',
        title: TITLES.logo,
        tags: ['print', 'branding', 'menu', 'signage'],
        ...buildTimestamps(9),
      }),
      buildGig({
        id: 'site',
        title: TITLES.site,
        client: 'Harbour Kayaks',
        category: 'development',
        budgetMin: '2500',
        budgetMax: '2500',
        ...buildTimestamps(8),
      }),
      buildGig({
        id: 'shelves',
        title: TITLES.shelves,
        status: 'draft',
        category: 'trades',
        currency: 'EUR',
        budgetMin: '3000',
        budgetMax: '4000',
        isRemote: false,
        location: 'Kiel',
        ...buildTimestamps(7),
      }),
      buildGig({
        id: 'cards',
        title: TITLES.cards,
        status: 'draft',
        budgetMin: null,
        budgetMax: null,
        tags: ['print'],
        brief: 'Ten stamps and the new logo.',
        ...buildTimestamps(2),
      }),
      buildGig({ id: 'cart', title: TITLES.cart, status: 'archived', ...buildTimestamps(30) }),
    ],
    pitches: [
      buildPitch({
        id: 'fern',
        gigId: 'logo',
        receivedAt: getPastTimestamp(4),
        createdAt: getPastTimestamp(4),
      }),
      buildPitch({
        id: 'inkwell',
        gigId: 'logo',
        applicantName: 'Inkwell',
        price: '380',
        receivedAt: getPastTimestamp(3),
        createdAt: getPastTimestamp(3),
      }),
      buildPitch({
        id: 'mine',
        gigId: 'site',
        applicantName: 'Robin Vale',
        direction: 'mine',
        price: '2400',
        receivedAt: getPastTimestamp(1),
        createdAt: getPastTimestamp(1),
      }),
    ],
    ...overrides,
  });
}
