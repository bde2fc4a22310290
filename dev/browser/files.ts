import { captureRef } from 'react-native-view-shot';
import type { FilePickerService } from '../../src/services/filePicker';
import type { SharingService } from '../../src/services/sharing';

export function selectFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const browserFilePicker: FilePickerService = {
  pickFile: async () => {
    const file = await selectFile('*/*');
    return (
      file && {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        releaseFile: async () => undefined,
      }
    );
  },
};

/** A share becomes a download. */
export const browserSharing: SharingService = {
  isAvailable: async () => true,
  shareText: async ({ fileName, mimeType, text }) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
  shareImage: async ({ fileName, view, widthPx, heightPx }) =>
    downloadFile(
      fileName,
      await captureRef(view, { result: 'data-uri', width: widthPx, height: heightPx }),
    ),
};
