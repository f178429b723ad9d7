/** Lets the interface draw and handle taps. */
export function yieldToInterface(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
