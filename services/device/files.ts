export interface PickedFile {
  name: string;
  byteCount: number;
  /** The value that FormData#append accepts for this file. */
  formPart: Blob;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** Each picker resolves to null when the user cancels. */
export interface Files {
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Opens the photo library, or the file picker when the library is unavailable. */
  pickMedia(mediaType: 'image' | 'video'): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
