import type { Responder } from '../answers/Responder';

export const writingResponders: Responder[] = [];
