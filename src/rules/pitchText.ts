import type { MoneyFormat } from './money';
import { readApplicantName } from './pitchText/applicantName';
import { readContactNote } from './pitchText/contactNote';
import { readDays } from './pitchText/days';
import { parseMessage } from './pitchText/message';
import { readPrice, type OtherAmount } from './pitchText/price';
import type { Amount } from './records';

/** Each optional field is undefined unless the text states it unambiguously. */
export interface PitchTextReading {
  applicantName?: string;
  contactNote?: string;
  price?: Amount;
  days?: number;
  /** Alternatives to `price`, in the currency of the gig. */
  otherAmounts: OtherAmount[];
  /** Shown to the user verbatim. */
  notes: string[];
}

const MAX_TEXT_LENGTH = 20_000;

/** Extracts pitch fields from an English email, chat message or proposal. */
export function readPitchText(text: string, format: MoneyFormat): PitchTextReading {
  if (text.length > MAX_TEXT_LENGTH) {
    return {
      otherAmounts: [],
      notes: ['This is too long to read for details. Paste only the pitch.'],
    };
  }
  const message = parseMessage(text);
  const { price, otherAmounts, notes: priceNotes } = readPrice(message.body, format);
  const { days, notes: daysNotes } = readDays(message.body);
  return {
    applicantName: readApplicantName(message),
    contactNote: readContactNote(message),
    price,
    days,
    otherAmounts,
    notes: [...priceNotes, ...daysNotes],
  };
}
