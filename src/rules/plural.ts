/** Returns `count` with its English noun, such as `1 pitch` or `2 pitches`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
