const callbacks: (() => unknown)[] = [];

/** Registers `callback` to run after the current test. */
export function addCleanup(callback: () => unknown) {
  callbacks.push(callback);
}

export async function runCleanups() {
  for (const callback of callbacks.splice(0).reverse()) await callback();
}
