import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The share sheet takes only local files, so the image is downloaded first. */
export async function shareImage(url: string): Promise<void> {
  const destination = new File(Paths.cache, 'flyer.jpg');
  const file = await File.downloadFileAsync(url, destination, { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
