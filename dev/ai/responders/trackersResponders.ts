import type { Responder } from '../answers/Responder';

export const trackersResponders: Responder[] = [];
