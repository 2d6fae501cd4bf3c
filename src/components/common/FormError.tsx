import type { ReactElement } from 'react';
import { Banner } from './Banner';

export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Banner tone="rose" message={message} /> : null;
}
