import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedFile, SharedFile } from "@/services/app-services";

/** Offers files of every type, because messengers and cloud providers often report a wrong one. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) {
    return undefined;
  }
  const file = new File(asset.uri);
  return { fileName: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
