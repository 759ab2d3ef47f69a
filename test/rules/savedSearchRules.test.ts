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

test('deleteSavedSearch removes the search', () => {
  const workspace = buildWorkspace({ savedSearches: [{ ...SAVED_SEARCH_FIELDS, id: 'search-1' }] });
  expect(applyRule(deleteSavedSearch, workspace, { searchId: 'search-1' }).savedSearches).toEqual(
    [],
  );
});
