import { getSearchableText, type GigEntry, type SearchableText } from './entries';
import { isRefinement, isSameTerm, type QueryTerm } from './query';

export interface Match {
  entry: GigEntry;
  /** A non-negative integer: the sum of the scores of all terms. */
  score: number;
  /** The part of `score` that precedes the last term. */
  baseScore: number;
}

/** Returns the entries that satisfy all `terms`, in the order of the matcher's entries. */
export type Matcher = (terms: readonly QueryTerm[]) => readonly Match[];

/** The matches of a query up to and including `term`. */
interface Step {
  term: QueryTerm;
  matches: readonly Match[];
}

const TITLE_SCORE = 5;
const TAG_SCORE = 3;
const DETAILS_SCORE = 1;
const PREFERRED_BONUS = 1;

function getBonus(fieldText: string, term: QueryTerm): number {
  return term.preferredPattern.test(fieldText) ? PREFERRED_BONUS : 0;
}

/** Returns the score of the best field that contains `term`, or 0. */
function scoreTerm({ title, tags, details }: SearchableText, term: QueryTerm): number {
  const { pattern } = term;
  const isTagTerm = term.kind === 'tag';
  if (!isTagTerm && pattern.test(title)) return TITLE_SCORE + getBonus(title, term);
  if (pattern.test(tags)) return TAG_SCORE + getBonus(tags, term);
  if (!isTagTerm && pattern.test(details)) return DETAILS_SCORE + getBonus(details, term);
  return 0;
}

/** Filters `candidates` by `term`, and adds its score to their `baseScoreKey` property. */
function applyTerm(
  candidates: readonly Match[],
  term: QueryTerm,
  baseScoreKey: 'score' | 'baseScore',
): Match[] {
  const matches: Match[] = [];
  candidates.forEach((candidate) => {
    const termScore = scoreTerm(getSearchableText(candidate.entry), term);
    if (term.isExcluded ? termScore > 0 : termScore === 0) return;
    const baseScore = candidate[baseScoreKey];
    matches.push({ entry: candidate.entry, score: baseScore + termScore, baseScore });
  });
  return matches;
}

/**
 * The matcher retains the steps of its previous query. Unchanged leading terms are not evaluated
 * again, and a term that was extended is evaluated only against its previous matches.
 */
export function createMatcher(entries: readonly GigEntry[]): Matcher {
  const allMatches = entries.map((entry) => ({ entry, score: 0, baseScore: 0 }));
  let steps: readonly Step[] = [];

  return (terms) => {
    let matches: readonly Match[] = allMatches;
    for (const [index, term] of terms.entries()) {
      const step = steps[index];
      if (step && isSameTerm(term, step.term)) {
        matches = step.matches;
        continue;
      }
      matches =
        step && isRefinement(term, step.term)
          ? applyTerm(step.matches, term, 'baseScore')
          : applyTerm(matches, term, 'score');
      steps = [...steps.slice(0, index), { term, matches }];
    }
    return matches;
  };
}

/** A stable bucket sort by descending score. */
export function rankMatches(matches: readonly Match[]): Match[] {
  const matchesByScore: Match[][] = [];
  matches.forEach((match) => (matchesByScore[match.score] ??= []).push(match));
  return matchesByScore.reduceRight((ranked, bucket) => ranked.concat(bucket), []);
}
