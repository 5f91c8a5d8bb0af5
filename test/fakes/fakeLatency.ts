/** Runs `operation` after `latencyMs`. Without latency it needs no timer. */
export async function runWithLatency<Result>(
  latencyMs: number,
  operation: () => Result,
): Promise<Result> {
  if (latencyMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }
  return operation();
}
