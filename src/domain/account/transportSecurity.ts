const privateHostPatterns = [
  // Loopback, the private ranges, and the shared range 100.64.0.0/10 that VPNs such as Tailscale use.
  /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/,
  // IPv6 loopback and unique local addresses.
  /^\[(::1\]|f[cd][\da-f]{2}:)/,
  // Unqualified and multicast DNS names, which are the only names that iOS reaches without TLS.
  /^([\w-]+|.+\.local)$/,
];

export const PLAIN_HTTP_MESSAGE = 'Start this address with https://. Sheaf uses http:// only on your own network.';

export function hasPrivateHost(url: string): boolean {
  const { hostname } = new URL(url);
  return privateHostPatterns.some(pattern => pattern.test(hostname));
}

/** Android cannot restrict plain HTTP by address range, so every address that receives a secret must pass this check. */
export function canSendCredentials(url: string): boolean {
  return new URL(url).protocol === 'https:' || hasPrivateHost(url);
}
