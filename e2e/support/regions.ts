/** Wraps right-to-left `text` in a directional isolate, after a left-to-right mark. */
function isolateText(text: string) {
  return `\u200e\u2068${text}\u2069`;
}

function formatEgyptianPounds(digits: string) {
  return isolateText(`\u200f${digits} ج.م.\u200f`);
}

/**
 * The device settings of the journeys and the text that each displays. `typedPrice` and `price` are
 * 100000, `budgetMax` is 150000, `lastThird` is the last of three milestones, `half` is 50% upfront,
 * and the deadline is 14 days after the local date of `NOW`.
 */
export const REGIONS = [
  {
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    currency: 'USD',
    typedPrice: '$100,000',
    expected: {
      price: '$100,000',
      budgetMax: '$150,000',
      lastThird: '$33,333.34',
      half: '$50,000',
      deadline: 'Jan 22, 2027',
      shortDeadline: 'Jan 22',
    },
  },
  {
    locale: 'de-DE',
    // At `NOW`, the local date is one day after the UTC date.
    timezoneId: 'Pacific/Auckland',
    currency: 'EUR',
    typedPrice: '100.000,00 €',
    expected: {
      price: '100.000 €',
      budgetMax: '150.000 €',
      lastThird: '33.333,34 €',
      half: '50.000 €',
      deadline: '23. Jan. 2027',
      shortDeadline: '23. Jan.',
    },
  },
  {
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    currency: 'JPY',
    typedPrice: '１００，０００円',
    expected: {
      price: '￥100,000',
      budgetMax: '￥150,000',
      lastThird: '￥33,334',
      half: '￥50,000',
      deadline: '2027年1月22日',
      shortDeadline: '1月22日',
    },
  },
  {
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    currency: 'INR',
    typedPrice: 'Rs. 1,00,000',
    expected: {
      price: '₹1,00,000',
      budgetMax: '₹1,50,000',
      lastThird: '₹33,333.34',
      half: '₹50,000',
      deadline: '22 Jan 2027',
      shortDeadline: '22 Jan',
    },
  },
  {
    locale: 'ar-EG',
    timezoneId: 'Pacific/Honolulu',
    currency: 'EGP',
    typedPrice: '١٠٠٬٠٠٠',
    expected: {
      price: formatEgyptianPounds('١٠٠٬٠٠٠'),
      budgetMax: formatEgyptianPounds('١٥٠٬٠٠٠'),
      lastThird: formatEgyptianPounds('٣٣٬٣٣٣٫٣٤'),
      half: formatEgyptianPounds('٥٠٬٠٠٠'),
      deadline: isolateText('٢٢ يناير ٢٠٢٧'),
      shortDeadline: isolateText('٢٢ يناير'),
    },
  },
];

export type Region = (typeof REGIONS)[number];
