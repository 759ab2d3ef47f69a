import * as fc from 'fast-check';

import type { Workspace } from '../../src/rules/workspace';
import { createGigSearch } from '../../src/search/gigSearch';
import { getGigHighlights } from '../../src/search/highlights';
import { formatTagQuery } from '../../src/search/tags';
import { buildGig, buildPitch, buildWorkspace } from '../support/builders';
import { runReferenceSearch } from './referenceSearch';
import { buildRequest, runSearch } from './searchHelpers';

interface State {
  workspace: Workspace;
  query: string;
}

const SEED = 3;
const WORDS =
  `logo Logos log Café cafe\u0301s Straße menu board print WordPress press UI/UX build C# C++
  copy .NET ASP.NET network Node.js nodejs e-commerce ecommerce owner’s a`.split(/\s+/);
const MISSPELLINGS = ['wrodpress', 'lgoos', 'ordpress', 'baord', 'netwrk', 'xprint', 'emnu'];

const word = fc.constantFrom(...WORDS);
const text = fc
  .tuple(fc.array(word, { minLength: 1, maxLength: 3 }), fc.constantFrom(' ', ', ', '-', '\n'))
  .map(([words, separator]) => words.join(separator));
const id = fc.constantFrom(...'abcdefgh');
const gig = fc
  .record({
    id,
    title: text,
    tags: fc.array(fc.oneof(word, text), { maxLength: 3 }),
    brief: text,
    client: word,
    location: word,
    isRemote: fc.boolean(),
  })
  .map(buildGig);
const pitch = fc.record({ id, gigId: id, applicantName: text }).map(buildPitch);
const input = fc
  .tuple(
    fc.constantFrom(' ', ' ', ' ', '', ' -', ' #', ' "', ' -"', ' #"'),
    fc.constantFrom(...WORDS, ...MISSPELLINGS),
    fc.constantFrom('', '', '', '"'),
  )
  .map((parts) => parts.join(''));
const action = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('type'), input }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('backspace'), count: fc.nat(20) }) },
  fc.record({ type: fc.constant('replace_query'), input }),
  fc.record({ type: fc.constant('delete_character'), index: fc.nat(8) }),
  fc.record({ type: fc.constant('save'), collection: fc.constant('gigs'), record: gig }),
  fc.record({ type: fc.constant('save'), collection: fc.constant('pitches'), record: pitch }),
  fc.record({ type: fc.constant('delete'), collection: fc.constantFrom('gigs', 'pitches'), id }),
);

function replaceRecord(state: State, collection, recordId, replacements) {
  const others = state.workspace[collection].filter((record) => record.id !== recordId);
  return {
    ...state,
    workspace: { ...state.workspace, [collection]: [...others, ...replacements] },
  };
}

/** Returns the state after each keystroke or edit of `step`. */
function applyAction(state: State, step): State[] {
  const { workspace, query } = state;
  switch (step.type) {
    case 'type':
      return [...step.input].map((_, index) => ({
        workspace,
        query: query + step.input.slice(0, index + 1),
      }));
    case 'backspace':
      return [...query.slice(0, step.count)].map((_, index) => ({
        workspace,
        query: query.slice(0, -index - 1),
      }));
    case 'replace_query':
      return [{ workspace, query: step.input }];
    case 'delete_character':
      return [{ workspace, query: query.slice(0, step.index) + query.slice(step.index + 1) }];
    case 'save':
      return [replaceRecord(state, step.collection, step.record.id, [step.record])];
    case 'delete':
      return [replaceRecord(state, step.collection, step.id, [])];
  }
}

test('equals the reference over random edits, typing and deleting', () => {
  const initialGigs = fc.uniqueArray(gig, {
    selector: (record) => record.id,
    minLength: 3,
    maxLength: 6,
  });
  const property = fc.property(initialGigs, fc.array(action, { minLength: 8 }), (gigs, steps) => {
    const { searchGigs } = createGigSearch();
    const states = [{ workspace: buildWorkspace({ gigs }), query: '' }];
    for (const step of steps) states.push(...applyAction(states.at(-1), step));

    for (const { workspace, query } of states) {
      const result = searchGigs(buildRequest(workspace, { query }));
      const ids = result.gigs.map((record) => record.id);
      expect({ query, ids, isCloseMatch: result.isCloseMatch }).toEqual({
        query,
        ...runReferenceSearch(workspace, query),
      });
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 100 });
});

describe('arbitrary text', () => {
  const arbitraryText = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.nat(0x33ff).map((code) => String.fromCharCode(code)) }),
  );

  test('as a query, yields highlight ranges within the text', () => {
    const property = fc.property(arbitraryText, (query) => {
      const record = buildGig({ title: query });
      const { terms } = runSearch({ gigs: [record] }, { query });
      const { ranges } = getGigHighlights(record, [], terms).title;
      expect(ranges.filter(({ start, end }) => start >= end || end > query.length)).toEqual([]);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('as a tag, is matched by its tag query', () => {
    const property = fc.property(arbitraryText, (tag) => {
      const gigs = [buildGig({ tags: [tag] })];
      expect(runSearch({ gigs }, { query: formatTagQuery(tag) }).gigs).toEqual(gigs);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
