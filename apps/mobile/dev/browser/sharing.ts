import type { Sharing } from '../../src/services/sharing';

function downloadFile(fileName: string, url: string) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
  return Promise.resolve();
}

export const browserSharing: Sharing = {
  async shareLink(title, url) {
    if (!('share' in navigator)) {
      window.prompt('On a phone, the system share sheet opens with this link:', url);
      return;
    }
    try {
      await navigator.share({ title, url });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) throw error;
    }
  },
  shareTextFile: (fileName, mimeType, text) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
  sharePngImage: (fileName, base64) => downloadFile(fileName, `data:image/png;base64,${base64}`),
  // Downloads belong to the user.
  deleteSharedFiles: () => undefined,
};
