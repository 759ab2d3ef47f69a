import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Makes every later write to `storage` reject. */
export function failWrites(storage: KeyValueStorage) {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
}
