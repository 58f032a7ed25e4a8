/** People type and paste handles as they see them, with the @. */
export function bareHandle(typed: string): string {
  return typed.trim().replace(/^@/, '');
}
