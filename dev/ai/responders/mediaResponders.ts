import type { Responder } from '../answers/Responder';

export const mediaResponders: Responder[] = [];
