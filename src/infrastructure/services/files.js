import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The file stays in the cache directory, because the receiving app may read it after the dialog has closed.
async function shareFile({ fileName, content, mimeType, encoding = 'utf8' }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

// There is no MIME type filter, because mail and chat apps often save JSON as application/octet-stream.
async function pickFile() {
  const { canceled, result: file } = await File.pickFileAsync();
  return canceled ? null : { sizeBytes: file.size, readText: () => file.text() };
}

export const files = { shareFile, pickFile };
