/** True for the only links that the app opens: http, https, mailto and sheaf. */
export function isOpenableUrl(url: string): boolean {
  return /^(?:https?:\/\/|sheaf:\/\/|mailto:)\S/i.test(url);
}
