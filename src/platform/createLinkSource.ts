import type { LinkSource } from './surfacesPlatform';

/** Holds a URL that arrives during start-up or sign-in until the main navigator subscribes. */
export function createLinkSource(): LinkSource & { emitUrl(url: string): void } {
  let listener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;

  return {
    emitUrl(url) {
      if (listener) listener(url);
      else pendingUrl = url;
    },
    subscribe(newListener) {
      listener = newListener;
      if (pendingUrl !== null) newListener(pendingUrl);
      pendingUrl = null;
      return () => {
        if (listener === newListener) listener = null;
      };
    },
  };
}
