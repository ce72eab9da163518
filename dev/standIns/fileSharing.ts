import type { FileSharing } from '../../src/services/device/fileSharing';

/** Saves the archive as a browser download in place of the share sheet. */
export function createFileSharingStandIn(): FileSharing {
  const link = document.createElement('a');
  return {
    async shareArchive({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
    eraseArchive: () => URL.revokeObjectURL(link.href),
  };
}
