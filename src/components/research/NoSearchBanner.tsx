import type { ReactElement } from 'react';
import { Banner } from '../common';

export function NoSearchBanner(): ReactElement {
  return (
    <Banner
      icon="web-off"
      message="Neither your AI source nor your server can search the web. Paste the links to read instead."
    />
  );
}
