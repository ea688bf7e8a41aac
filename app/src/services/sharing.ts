import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

interface SharedFile {
  name: string;
  mimeType: string;
  contents: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const phoneSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, contents }) {
    // A file may be named after a home or a room, and must not become a path.
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
