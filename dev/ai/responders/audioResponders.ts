import type { Responder } from '../answers/Responder';

export const audioResponders: Responder[] = [];
