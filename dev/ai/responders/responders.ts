import type { Responder } from '../answers/Responder';
import { audioResponders } from './audioResponders';
import { mediaResponders } from './mediaResponders';
import { notebookResponders } from './notebookResponders';
import { studyResponders } from './studyResponders';
import { trackersResponders } from './trackersResponders';
import { writingResponders } from './writingResponders';

export const responders: Responder[] = [
  ...audioResponders,
  ...mediaResponders,
  ...notebookResponders,
  ...studyResponders,
  ...trackersResponders,
  ...writingResponders,
];
