// A stateless model of the search rules that compares characters and builds no patterns. It covers
// the input of the property test: Latin text without digits.
import type { Gig } from '../../src/rules/records';
import type { Workspace } from '../../src/rules/workspace';

type Term = ReturnType<typeof parseTerm>;

const FIELD_SCORES = [5, 3, 1];

function normalizeLatinText(text: string) {
  const unaccented = text.normalize('NFD').replace(/\p{M}/gu, '');
  return unaccented.toLowerCase().replaceAll('ß', 'ss').replaceAll('’', "'");
}

function isLetter(character = '') {
  return character >= 'a' && character <= 'z';
}

function isPlainWord(text: string) {
  return [...text].every(isLetter);
}

/** Splits `text` into significant characters, each with the punctuation that precedes it. */
function splitUnits(text: string) {
  const units = [];
  let gap = '';
  for (const [index, character] of [...text].entries()) {
    const isLanguageSuffix =
      /(^|[^a-z])[a-z][+#]+$/.test(text.slice(0, index + 1)) && !isLetter(text[index + 1]);
    if (isLetter(character) || isLanguageSuffix) {
      units.push({ gap, character });
      gap = '';
    } else {
      gap += character;
    }
  }
  return units;
}

function parseTerm([, minus, hash, quoted, closingQuote, word]: RegExpMatchArray) {
  const text = word ?? quoted.replaceAll('""', '"');
  return {
    text,
    units: splitUnits(text),
    isExcluded: Boolean(minus),
    isTag: Boolean(hash),
    isExactTag: Boolean(hash && closingQuote && text),
    allowsCloseMatch: Boolean(!minus && !hash && word && isPlainWord(word) && word.length >= 4),
  };
}

function parseTerms(query: string) {
  return [...normalizeLatinText(query).matchAll(/(-?)(#?)(?:"((?:[^"]|"")*)("?)|([^ "]+))/g)]
    .map(parseTerm)
    .filter((term) => term.isExactTag || term.units.length > 0)
    .filter((term) => term.isTag || !term.isExcluded || term.text.length > 1);
}

/** Returns whether the text may have `actualGap` where the query has `queryGap`. */
function acceptsGap(queryGap: string, actualGap: string) {
  const joiners = ['', '-', '.', "'"];
  if (queryGap === '' || queryGap === "'") return joiners.includes(actualGap);
  if (queryGap === '-' || queryGap === '.') return [...joiners, ' '].includes(actualGap);
  return actualGap !== '';
}

/** Returns the end offset of every way to match `units` from `offset`. */
function matchUnits(value: string, offset: number, [unit, ...rest]: Term['units']): number[] {
  if (!unit) return [offset];
  const ends = [];
  for (let index = offset; index < value.length; index++) {
    if (value[index] === unit.character && acceptsGap(unit.gap, value.slice(offset, index))) {
      ends.push(...matchUnits(value, index + 1, rest));
    }
    if (isLetter(value[index])) break;
  }
  return ends;
}

function findMatchEnds(value: string, term: Term) {
  if (term.isExactTag) return value === term.text ? [value.length] : [];
  const [first, ...rest] = term.units;
  return [...value].flatMap((character, index) => {
    const before = value.slice(0, index);
    if (character !== first.character || (term.isTag && [...before].some(isLetter))) return [];
    const isStart =
      first.gap === '.' ? before.endsWith('.') && !before.endsWith('..') : !isLetter(before.at(-1));
    return isStart ? matchUnits(value, index + 1, rest) : [];
  });
}

function startsWithinOneEdit(text: string, word: string) {
  const index = [...word].findIndex((letter, offset) => letter !== text[offset]);
  if (index === -1) return true;
  const textRest = text.slice(index);
  const wordRest = word.slice(index);
  return (
    textRest.slice(1).startsWith(wordRest.slice(1)) ||
    textRest.slice(1).startsWith(wordRest) ||
    textRest.startsWith(wordRest.slice(1)) ||
    textRest.startsWith(wordRest[1] + wordRest[0] + wordRest.slice(2))
  );
}

/** Returns 2 for a preferred match, 1 for another match and 0 for none. */
function gradeValue(value: string, term: Term, isCloseMatch: boolean) {
  const ends = findMatchEnds(value, term);
  if (isCloseMatch && term.allowsCloseMatch) {
    if (ends.length > 0) return 2;
    const words = value.split(/[^a-z]/);
    return Number(
      words.some((word) => word.includes(term.text) || startsWithinOneEdit(word, term.text)),
    );
  }
  if (ends.some((end) => !/[a-z+#]/.test(value.charAt(end)))) return 2;
  const requiresWholeWord =
    term.isExcluded && !term.isTag && isPlainWord(term.text) && term.text.length < 4;
  return Number(ends.length > 0 && !requiresWholeWord);
}

function getFields(workspace: Workspace, gig: Gig) {
  const names = workspace.pitches
    .filter((pitch) => pitch.gigId === gig.id)
    .map((pitch) => pitch.applicantName);
  const location = gig.isRemote ? `Remote, ${gig.location}` : gig.location;
  return [[gig.title], gig.tags, [gig.brief, gig.client, location, ...names]];
}

function scoreTerm(workspace: Workspace, gig: Gig, term: Term, isCloseMatch: boolean) {
  const fields = term.isTag ? [[], gig.tags] : getFields(workspace, gig);
  const scores = fields.flatMap((values, fieldIndex) =>
    values
      .map((value) => gradeValue(normalizeLatinText(value), term, isCloseMatch))
      .filter((grade) => grade > 0)
      .map((grade) => FIELD_SCORES[fieldIndex] + grade - 1),
  );
  const score = Math.max(0, ...scores);
  const isSatisfied = term.isExcluded ? score === 0 : score > 0;
  return isSatisfied ? score : -Infinity;
}

function rankGigIds(workspace: Workspace, terms: Term[], isCloseMatch: boolean) {
  return workspace.gigs
    .map((gig) => ({
      id: gig.id,
      score: terms.reduce((sum, term) => sum + scoreTerm(workspace, gig, term, isCloseMatch), 0),
    }))
    .filter(({ score }) => score >= 0)
    .reverse()
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}

/** All gigs must be active and have the same `createdAt`. */
export function runReferenceSearch(workspace: Workspace, query: string) {
  const terms = parseTerms(query);
  const exactIds = rankGigIds(workspace, terms, false);
  if (exactIds.length > 0) return { ids: exactIds, isCloseMatch: false };
  const closeIds = rankGigIds(workspace, terms, true);
  return { ids: closeIds, isCloseMatch: closeIds.length > 0 };
}
