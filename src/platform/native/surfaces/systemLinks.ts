import { Linking } from 'react-native';
import { createLinkSource } from '../../createLinkSource';

export const systemLinks = createLinkSource();

/**
 * Forwards the launch URL and later ones to `systemLinks`, and returns a function that stops. The root component calls
 * it on each mount, because on Android the JavaScript runtime outlives the activity. On iOS, the launch URL is
 * `sceneUrl`, which SceneDelegate.swift passes to the root component.
 */
export function forwardSystemLinks(sceneUrl?: string): () => void {
  if (sceneUrl) systemLinks.emitUrl(sceneUrl);
  void Linking.getInitialURL().then(url => url && systemLinks.emitUrl(url));
  const subscription = Linking.addEventListener('url', ({ url }) => systemLinks.emitUrl(url));
  return () => subscription.remove();
}
