import { normalizeDigits } from './integers';
import { MAX_INPUT_LENGTH } from './limits';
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

/** Bounds the time for which a paste blocks the JavaScript thread. */
const MAX_NUMBER_COUNT = 300;

const TOO_LONG_READING: PitchTextReading = {
  otherAmounts: [],
  notes: ['This is too long to read for details. Paste only the pitch.'],
};

/** Extracts pitch fields from an English email, chat message or proposal. */
export function readPitchText(text: string, format: MoneyFormat): PitchTextReading {
  if (text.length > MAX_INPUT_LENGTH) return TOO_LONG_READING;
  const message = parseMessage(text);
  const numberCount = normalizeDigits(message.body).match(/\d+/g)?.length ?? 0;
  if (numberCount > MAX_NUMBER_COUNT) return TOO_LONG_READING;

  const { days, notes: daysNotes } = readDays(message.body);
  const { price, otherAmounts, notes } = readPrice(message.body, format, {
    hasDeliveryTime: days !== undefined,
  });
  return {
    applicantName: readApplicantName(message),
    contactNote: readContactNote(message),
    price,
    days,
    otherAmounts,
    notes: [...notes, ...daysNotes],
  };
}
