export interface ArchiveDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface FileSharing {
  /** Downloads a ZIP archive and opens the share sheet with it. */
  shareArchive(download: ArchiveDownload): Promise<void>;
  /** Deletes the downloaded archive. */
  eraseArchive(): void;
}
