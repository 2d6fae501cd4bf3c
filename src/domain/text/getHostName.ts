/** Returns the host of a web address without "www.", or `url` itself when it has no host. */
export function getHostName(url: string): string {
  return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]+)/i.exec(url)?.[1] ?? url;
}
