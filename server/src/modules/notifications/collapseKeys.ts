export const LINK_COLLAPSE_KEY = 'link';

export function getReminderCollapseKey(documentId: string): string {
  return `reminder:${documentId}`;
}

export function getReviewCollapseKey(documentId: string): string {
  return `review:${documentId}`;
}
