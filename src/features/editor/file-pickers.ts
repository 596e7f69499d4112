import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { LocalFile } from '@/lib/api/upload-file';

async function pickDocument(type: string[]): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType, byteCount: asset.size } : null;
}

export function pickAudioFile(): Promise<LocalFile | null> {
  return pickDocument(['audio/*', 'application/ogg']);
}

/** Neither platform has a type for LRC or TTML, so any file can be chosen. */
export function pickLyricFile(): Promise<LocalFile | null> {
  return pickDocument(['*/*']);
}

export async function pickArtworkFile(): Promise<LocalFile | null> {
  // The server cannot read HEIC: the representation mode (iOS) and a quality below 1 (Android) give JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.fileName ?? 'artwork', mimeType: asset.mimeType } : null;
}
