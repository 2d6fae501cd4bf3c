const BARE_DOMAIN_PATTERN = /^[^\s/:@.]+(?:\.[^\s/:@.]+)+(?::\d+)?(?:[/?#]|$)/;

/** Prefixes `https://` to an `address` that starts with a domain name. Any other text is returned unchanged. */
export function addDefaultScheme(address: string): string {
  return BARE_DOMAIN_PATTERN.test(address) ? `https://${address}` : address;
}
