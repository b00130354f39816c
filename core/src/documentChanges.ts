import type { DocumentFields } from './schemas/documents';

type ComparableDocument = DocumentFields & { fileIds: readonly string[] };

/** A change to anything but the notes resets the review. */
export function hasReviewedContentChanged(
  previous: ComparableDocument,
  next: ComparableDocument,
): boolean {
  return (
    previous.type !== next.type ||
    previous.number !== next.number ||
    previous.issueDate !== next.issueDate ||
    previous.expiryDate !== next.expiryDate ||
    previous.categories.join() !== next.categories.join() ||
    previous.fileIds.join() !== next.fileIds.join()
  );
}
