import { delay } from 'es-toolkit';
import type { NodePositions } from '../../domain/graph/graphTypes';
import { layOutGraph, type LayoutInput } from '../../domain/graph/layOutGraph';

const SLICE_DURATION_MS = 12;

/** Runs the layout in slices, so that the JavaScript thread keeps handling touches. Rejects when `signal` aborts. */
export async function computeLayout(input: LayoutInput, signal: AbortSignal): Promise<NodePositions> {
  const steps = layOutGraph(input);
  let sliceStartTime = Date.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStartTime < SLICE_DURATION_MS) continue;
    await delay(0, { signal });
    sliceStartTime = Date.now();
  }
}
