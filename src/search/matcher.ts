import {
  getNormalizedDetails,
  getNormalizedTags,
  getNormalizedTitle,
  type GigEntry,
} from './entries';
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
  /** The step whose term this one refines, such as `log` for `logo`. */
  parent: Step | undefined;
}

const TITLE_SCORE = 5;
const TAG_SCORE = 3;
const DETAILS_SCORE = 1;
const PREFERRED_BONUS = 1;

function scoreField(text: string, term: QueryTerm, fieldScore: number): number {
  if (!term.pattern.test(text)) return 0;
  return term.preferredPattern.test(text) ? fieldScore + PREFERRED_BONUS : fieldScore;
}

/** Returns the score of the best field that contains `term`, or 0. Skips fields above `maxScore`. */
function scoreTerm(entry: GigEntry, term: QueryTerm, maxScore: number): number {
  if (term.kind === 'tag') return scoreField(getNormalizedTags(entry), term, TAG_SCORE);
  return (
    (maxScore >= TITLE_SCORE && scoreField(getNormalizedTitle(entry), term, TITLE_SCORE)) ||
    (maxScore >= TAG_SCORE && scoreField(getNormalizedTags(entry), term, TAG_SCORE)) ||
    scoreField(getNormalizedDetails(entry), term, DETAILS_SCORE)
  );
}

/** Filters `candidates` by one more `term`, and adds its score. */
function appendTerm(candidates: readonly Match[], term: QueryTerm): Match[] {
  const matches: Match[] = [];
  candidates.forEach(({ entry, score }) => {
    const termScore = scoreTerm(entry, term, TITLE_SCORE);
    if (term.isExcluded ? termScore > 0 : termScore === 0) return;
    matches.push({ entry, score: score + termScore, baseScore: score });
  });
  return matches;
}

/** Replaces the last term of `candidates` by its refinement, which matches no better field. */
function refineLastTerm(candidates: readonly Match[], term: QueryTerm): Match[] {
  const matches: Match[] = [];
  candidates.forEach(({ entry, score, baseScore }) => {
    const termScore = scoreTerm(entry, term, score - baseScore);
    if (termScore > 0) matches.push({ entry, score: baseScore + termScore, baseScore });
  });
  return matches;
}

/** Reuses or narrows the nearest of `cachedStep` and its ancestors that covers `term`. */
function resolveStep(
  term: QueryTerm,
  cachedStep: Step | undefined,
  candidates: readonly Match[],
): Step {
  for (let step = cachedStep; step; step = step.parent) {
    if (isSameTerm(term, step.term)) return step;
    if (isRefinement(term, step.term)) {
      return { term, matches: refineLastTerm(step.matches, term), parent: step };
    }
  }
  return { term, matches: appendTerm(candidates, term), parent: undefined };
}

/**
 * The matcher retains one step for each term of its previous query, so typing evaluates only the
 * last term against the previous matches, and deleting evaluates nothing.
 */
export function createMatcher(entries: readonly GigEntry[]): Matcher {
  let allMatches: readonly Match[] | undefined;
  let steps: readonly Step[] = [];

  return (terms) => {
    allMatches ??= entries.map((entry) => ({ entry, score: 0, baseScore: 0 }));
    let matches = allMatches;
    for (const [index, term] of terms.entries()) {
      const step = resolveStep(term, steps[index], matches);
      // Later steps were computed from the matches of the replaced step.
      if (step !== steps[index]) steps = [...steps.slice(0, index), step];
      matches = step.matches;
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
