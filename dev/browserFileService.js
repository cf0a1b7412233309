/** A stand-in for the file service in the browser preview, where expo-file-system is unavailable. */
export const browserFileService = {
  async shareFile({ fileName, content, mimeType, encoding }) {
    const data = encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ sizeBytes: file.size, readText: () => file.text() });
      };
      input.click();
    });
  },
};
