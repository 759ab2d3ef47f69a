import { buildPitch } from '../support/builders';
import { buildGigs, runSearch } from './searchHelpers';

function getMatchKind(query: string, brief: string) {
  const { ids, isCloseMatch } = runSearch({ gigs: buildGigs({ gig: { brief } }) }, { query });
  if (ids.length === 0) return 'none';
  return isCloseMatch ? 'close' : 'exact';
}

const EXACT_MATCHES = [
  ['cafe', 'Caf\u00e9'],
  ['cafes', 'Cafe\u0301s'],
  ['CAFÉ', 'cafe'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['soren', 'Søren'],
  ['istanbul', 'İstanbul'],
  ['οδος', 'ΟΔΌΣ'],
  ['логотип', 'Новый Логотип'],
  ['web', 'Ｗｅｂ'],
  ['logo cafe', 'Café logo'],
  ['caf log', 'Café logo'],
  ['  logo,\u00a0cafe ', 'Café logo'],
  ['logo', '🎉logo'],
  ['logo', 'new—logo'],
  ['logotype', 'logo\u00adtype'],
  ['ui', 'UI/UX'],
  ['ux', 'UI/UX'],
  ['ui/ux', 'UI / UX'],
  ['ui', 'UI kit'],
  ['c#', 'A C# service'],
  ['c++', 'C++17'],
  ['.net', 'A .NET service'],
  ['.net', 'ASP.NET'],
  ['nodejs', 'Node.js'],
  ['node.js', 'NodeJS'],
  ['node.js', 'Node JS'],
  ['js', 'Node.js'],
  ['ecommerce', 'e-commerce'],
  ['ecommerce', 'e\u2011commerce'],
  ['e-commerce', 'eCommerce'],
  ["owner's", 'owner’s'],
  ['owner’s', "owner's"],
  ['owners', 'owner’s'],
  ['标志', '咖啡店标志设计'],
  ['ロゴ', '新しいロゴデザイン'],
  ['ロゴ', 'ﾛｺﾞ'],
  ['ai', '作成AI営業'],
  ['โลโก้', 'ออกแบบโลโก้ร้านกาแฟ'],
  ['"menu board"', 'A menu board'],
  ['“menu board”', 'A menu\n  board'],
  ['"node.js api"', 'NodeJS API'],
  ['logo -print', 'A logo for a pub'],
  ['logo -art', 'A logo'],
  ['logo -"menu board"', 'Logo and board'],
  ['(a+b)*[c]', '(a+b)*[c]'],
];

test.each(EXACT_MATCHES)('%j matches %j', (query, brief) => {
  expect(getMatchKind(query, brief)).toBe('exact');
});

test.each(EXACT_MATCHES)('every prefix of %j matches %j', (query, brief) => {
  const prefixes = Array.from(query, (_, index) => query.slice(0, index));
  expect(prefixes.filter((prefix) => getMatchKind(prefix, brief) !== 'exact')).toEqual([]);
});

test.each([
  ['logo cafe', 'A logo'],
  ['ui', 'build required'],
  ['c#', 'C++ .NET copy network'],
  ['c++', 'C# .NET copy network'],
  ['.net', 'C# C++ copy network. Network...network'],
  ['15', 'Version 1.5'],
  ['1.5', 'Version 15'],
  ['パン', 'バン'],
  ['"menu board"', 'board for the menu'],
  ['“menu board”', 'board for the menu'],
  ['logo -print', 'A logo for print'],
  ['logo -print', 'A printed logo'],
  ['logo -ui', 'Logo and UI'],
  ['logo -"menu board"', 'Logo and menu board'],
  ['#branding', 'branding'],
])('%j does not match %j', (query, brief) => {
  expect(getMatchKind(query, brief)).toBe('none');
});

test.each([...'"“-#.,\'+*?\\()[]{}|^$/&…¿。', '""', '#""', '-#"', '--'])(
  '%j is an empty query',
  (query) => {
    expect(runSearch({ gigs: buildGigs({ gig: {} }) }, { query })).toMatchObject({
      ids: ['gig'],
      terms: [],
    });
  },
);

describe('fields', () => {
  const gigs = buildGigs({
    title: { title: 'Kayak' },
    tags: { tags: ['branding', 'menu', 'board'] },
    client: { client: 'Harbour Tours' },
    location: { location: 'Portland', isRemote: false },
    applicant: {},
  });
  const pitches = [buildPitch({ gigId: 'applicant', applicantName: 'Fern Studio' })];

  test.each([
    ['kayak', 'title'],
    ['branding', 'tags'],
    ['#branding', 'tags'],
    ['#brand', 'tags'],
    ['harbour', 'client'],
    ['portland', 'location'],
    ['fern', 'applicant'],
  ])('%j matches the %s', (query, id) => {
    expect(runSearch({ gigs, pitches }, { query }).ids).toEqual([id]);
  });

  test('a phrase does not span two tags', () => {
    expect(runSearch({ gigs }, { query: '"menu board"' }).ids).toEqual([]);
  });

  test('-#tag excludes the gigs that have the tag', () => {
    expect(runSearch({ gigs }, { query: '-#menu' }).ids).toEqual([
      'applicant',
      'location',
      'client',
      'title',
    ]);
  });
});

describe('ranking', () => {
  test('orders by field, then whole words before prefixes', () => {
    const gigs = buildGigs({
      titleWord: { title: 'Logos and a logo' },
      titlePrefix: { title: 'Logos', brief: 'logo' },
      tagWord: { tags: ['logo'] },
      tagPrefix: { tags: ['logos'] },
      briefWord: { brief: 'logo' },
      briefPrefix: { brief: 'logos' },
    });
    expect(runSearch({ gigs }, { query: 'logo' }).gigs).toEqual(gigs);
  });

  test('sums the scores of all terms', () => {
    const gigs = buildGigs({ both: { title: 'Café logo' }, one: { title: 'Logo', brief: 'café' } });
    expect(runSearch({ gigs }, { query: 'cafe logo' }).ids).toEqual(['both', 'one']);
  });
});

describe('close matches', () => {
  test.each([
    ['wordpres', 'exact'],
    ['wrodpress', 'close'],
    ['owrdpress', 'close'],
    ['qordpress', 'close'],
    ['wordpess', 'close'],
    ['worddpress', 'close'],
    ['wurdpress', 'close'],
    ['press', 'close'],
    ['wrodpress site', 'close'],
    ['wrodprses', 'none'],
    ['wro', 'none'],
    ['"wrodpress"', 'none'],
    ['wrod-press', 'none'],
    ['wrodpress -site', 'none'],
  ])('the match of %j in "WordPress site" is %s', (query, expected) => {
    expect(getMatchKind(query, 'WordPress site')).toBe(expected);
  });

  test('are omitted when a gig matches exactly', () => {
    const gigs = buildGigs({ exact: { title: 'Press kit' }, close: { title: 'WordPress' } });
    expect(runSearch({ gigs }, { query: 'press' })).toMatchObject({
      ids: ['exact'],
      isCloseMatch: false,
    });
  });

  test('are omitted when the only exact match is archived', () => {
    const gigs = buildGigs({
      exact: { title: 'Press kit', status: 'archived' },
      close: { title: 'WordPress' },
    });
    expect(runSearch({ gigs }, { query: 'press' })).toMatchObject({
      ids: [],
      archivedMatchCount: 1,
    });
  });
});
