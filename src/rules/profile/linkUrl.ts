import { LIMITS } from '../limits';
import type { PaymentLinkKind } from '../records';
import { validateText } from '../validation';

// React Native's URL class does not implement the WHATWG parser, so URLs are matched by pattern.
const HTTPS_AUTHORITY = /^https:\/\/([^/?#]*)/i;
const HOST_AND_PORT = /^((?:[a-z0-9\u00A1-\uFFFF-]+\.)+[a-z0-9\u00A1-\uFFFF-]+)(?::\d{1,5})?$/i;
const WHITESPACE_OR_CONTROL = /[\s\p{Cc}\p{Cf}]/u;

const DOMAIN_KINDS: readonly { kind: PaymentLinkKind; domains: readonly string[] }[] = [
  { kind: 'paypal', domains: ['paypal.me', 'paypal.com'] },
  { kind: 'bank', domains: ['wise.com', 'revolut.me', 'monzo.me', 'bunq.me'] },
  { kind: 'wallet', domains: ['venmo.com', 'cash.app'] },
];

function getAuthority(url: string): string | undefined {
  return HTTPS_AUTHORITY.exec(url)?.[1];
}

function getHost(url: string): string | undefined {
  return HOST_AND_PORT.exec(getAuthority(url) ?? '')?.[1]?.toLowerCase();
}

/** Returns a user-facing error. Surrounding whitespace in `text` is ignored. */
export function validateLinkUrl(text: string): string | undefined {
  const url = text.trim();
  const lengthError = validateText(url, LIMITS.linkUrl, 'Enter the link.');
  if (lengthError) return lengthError;
  const authority = getAuthority(url);
  if (authority === undefined) return 'The link must start with https://';
  if (authority.includes('@')) return 'Remove the user name or password from the link.';
  if (WHITESPACE_OR_CONTROL.test(url))
    return 'Remove the spaces or hidden characters from the link.';
  return getHost(url) ? undefined : 'Enter a full web address, such as https://paypal.me/you';
}

/** Returns `other` when the host of `url` is missing or unknown. */
export function inferLinkKind(url: string): PaymentLinkKind {
  const host = getHost(url.trim()) ?? '';
  const match = DOMAIN_KINDS.find(({ domains }) =>
    domains.some((domain) => host === domain || host.endsWith(`.${domain}`)),
  );
  return match?.kind ?? 'other';
}
