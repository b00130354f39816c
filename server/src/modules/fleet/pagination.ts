export const PAGE_SIZE = 50;

export function getNextOffset(offset: number, totalCount: number): number | null {
  return offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null;
}
