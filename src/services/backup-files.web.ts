import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from './services';

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
