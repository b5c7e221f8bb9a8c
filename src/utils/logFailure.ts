/** Writes a failure that the app recovers from to the local console. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
