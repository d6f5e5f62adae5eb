export interface PhotosService {
  /**
   * Opens the system picker and cropper. Resolves to a square JPEG data URI with none of the
   * original's metadata, or to `null` when the person cancels.
   */
  pickProfilePhoto(): Promise<string | null>;
}
