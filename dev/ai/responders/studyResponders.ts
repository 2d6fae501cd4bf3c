import type { Responder } from '../answers/Responder';

export const studyResponders: Responder[] = [];
