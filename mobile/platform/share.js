import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the share sheet. The web twin copies instead, and then gives true. */
export async function shareText(message) {
  await Share.share({ message });
  return false;
}

/** Hands the user a file whose `content` is text or bytes. */
export async function shareFile({ name, mimeType, content }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}
