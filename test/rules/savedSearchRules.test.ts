import { deleteSavedSearch, saveSearch } from '../../src/rules/gigs/savedSearchRules';
import { buildWorkspace } from '../support/builders';
import { SAVED_SEARCH_FIELDS } from '../support/fieldBuilders';
import { applyRule, getRuleError, getRuleSuccess } from '../support/runRule';

test('saveSearch stores the query, filters and order', () => {
  const { workspace, value } = getRuleSuccess(saveSearch, buildWorkspace(), SAVED_SEARCH_FIELDS);
  expect(workspace.savedSearches).toEqual([{ ...SAVED_SEARCH_FIELDS, id: value }]);
});

test('saveSearch requires a name', () => {
  expect(
    getRuleError(saveSearch, buildWorkspace(), { ...SAVED_SEARCH_FIELDS, name: '' }).code,
  ).toBe('invalid_input');
});

test.each(['Café logos', 'CAFÉ LOGOS', 'Cafe\u0301 logos'])(
  'saveSearch rejects "%s" as a duplicate name',
  (name) => {
    const savedSearches = [{ ...SAVED_SEARCH_FIELDS, id: 'search-1', name: 'Café logos' }];
    const fields = { ...SAVED_SEARCH_FIELDS, name };
    expect(getRuleError(saveSearch, buildWorkspace({ savedSearches }), fields).message).toBe(
      'You already have a search with this name. Choose another.',
    );
  },
);

test('deleteSavedSearch removes the search', () => {
  const workspace = buildWorkspace({ savedSearches: [{ ...SAVED_SEARCH_FIELDS, id: 'search-1' }] });
  expect(applyRule(deleteSavedSearch, workspace, { searchId: 'search-1' }).savedSearches).toEqual(
    [],
  );
});
