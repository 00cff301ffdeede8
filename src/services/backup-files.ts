import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupFiles } from './services';

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Mail and cloud apps often relabel JSON files, so the picker does not filter by type.
    // Android can read the file in place, so a large one is rejected without being copied.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
