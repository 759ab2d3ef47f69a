import { parseInteger } from '../../src/rules/integers';

test.each(['14', ' 14 ', '014', '١٤', '۱۴', '१४', '১৪', '１４', '\u200f14'])(
  'parseInteger parses %j as 14',
  (text) => {
    expect(parseInteger(text)).toBe(14);
  },
);

test.each(['', '1.5', '1,5', '-3', '1e3', '0x10', '1 4', '14 days', '9007199254740993'])(
  'parseInteger rejects %j',
  (text) => {
    expect(parseInteger(text)).toBeUndefined();
  },
);
