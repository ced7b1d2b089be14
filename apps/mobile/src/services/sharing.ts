import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** The system's share sheet. Each function also resolves if the user cancels. */
export interface Sharing {
  shareLink: (title: string, url: string) => Promise<void>;
  shareTextFile: (fileName: string, mimeType: string, text: string) => Promise<void>;
  sharePngImage: (fileName: string, base64: string) => Promise<void>;
  /** Shared files are kept until sign-out, because the receiving app may read them later. */
  deleteSharedFiles: () => void;
}

const getDirectory = () => new Directory(Paths.cache, 'shared');

function createSharedFile(fileName: string): File {
  const file = new File(getDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const deviceSharing: Sharing = {
  // expo-sharing takes only files. Android's share intent ignores `url`.
  async shareLink(title, url) {
    await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  },

  async shareTextFile(fileName, mimeType, text) {
    const file = createSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePngImage(fileName, base64) {
    const file = createSharedFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  deleteSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
