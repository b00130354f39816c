/**
 * Each method resolves to the URIs of temporary local copies, or to an empty array on cancel.
 * `pickPhotos` rejects with `PermissionDeniedError` when the photo library is refused.
 */
export interface Pickers {
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The system picker has no count limit, so the caller checks the result's length. */
  pickFiles(allowMultiple: boolean): Promise<string[]>;
}
