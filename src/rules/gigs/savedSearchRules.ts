import { findById } from '../collections';
import { getComparisonKey } from '../forms/listInput';
import type { Id, SavedSearchFields } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { removeById } from '../updates';
import { getFirstError } from '../validation';
import { validateSavedSearch } from './gigValidation';

const DUPLICATE_NAME_FAILURE = createFailure(
  'invalid_input',
  'You already have a search with this name. Choose another.',
);

export const saveSearch: Rule<SavedSearchFields, Id> = (workspace, fields, { createId }) => {
  const inputError = getFirstError(validateSavedSearch(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  const nameKey = getComparisonKey(fields.name);
  if (workspace.savedSearches.some(({ name }) => getComparisonKey(name) === nameKey)) {
    return DUPLICATE_NAME_FAILURE;
  }
  const id = createId();
  const savedSearches = [...workspace.savedSearches, { ...fields, id }];
  return createSuccess({ ...workspace, savedSearches }, id);
};

export const deleteSavedSearch: Rule<{ searchId: Id }> = (workspace, { searchId }) => {
  if (!findById(workspace.savedSearches, searchId)) return createNotFoundFailure('saved search');
  const savedSearches = removeById(workspace.savedSearches, searchId);
  return createSuccess({ ...workspace, savedSearches });
};
