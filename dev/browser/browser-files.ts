import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile, SharedFile } from "@/services/app-services";

export async function pickBrowserFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return (
    file && {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }
  );
}

export async function downloadFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
