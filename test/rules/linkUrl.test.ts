import { inferLinkKind, validateLinkUrl } from '../../src/rules/profile/linkUrl';

test.each([
  'HTTPS://PayPal.me/x',
  ' https://pay.example/a ',
  'https://pay.example:8443?to=a@b.example',
  'https://pay.example/@robin',
  'https://bücher.example',
])('accepts the link %j', (url) => {
  expect(validateLinkUrl(url)).toBeUndefined();
});

test.each([
  ['', 'Enter the link'],
  ['http://pay.example', 'start with https://'],
  ['https:foo', 'start with https://'],
  ['javascript:alert(1)', 'start with https://'],
  ['https://a:b@pay.example', 'user name or password'],
  ['https://pay.example/a b', 'spaces'],
  ['https://pay.example/\u202Ea', 'hidden characters'],
  ['https://', 'full web address'],
  ['https:///pay.example', 'full web address'],
  ['https://pay..example', 'full web address'],
  ['https://pay.example\\.other.example', 'full web address'],
])('rejects the link %j with its cause', (url, cause) => {
  expect(validateLinkUrl(url)).toContain(cause);
});

test('rejects a link over 2,000 characters', () => {
  expect(validateLinkUrl('https://pay.example/'.padEnd(2001, 'a'))).toContain(
    '1 character too long',
  );
});

test.each([
  [' HTTPS://PayPal.me/x', 'paypal'],
  ['https://www.paypal.com/paypalme/x', 'paypal'],
  ['https://wise.com/pay/me/x', 'bank'],
  ['https://cash.app/$x', 'wallet'],
  ['https://notpaypal.me/x', 'other'],
  ['https://paypal.me.pay.example/x', 'other'],
  ['https://pay.example/paypal.me', 'other'],
  ['', 'other'],
])('infers the kind of %j as %s', (url, kind) => {
  expect(inferLinkKind(url)).toBe(kind);
});
