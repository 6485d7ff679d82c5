import { useState, type ReactElement } from "react";

import { MASTER_DATA_FILE_NAME } from "@/exchange/exchange-file";
import { joinPath, splitPath } from "@/services/remote-path";
import { ListRow } from "@/ui/list-row";

import type { DevControls } from "../dev-controls";
import { SEED_DIRECTORY_PATH } from "../seed-device";

export function DemoFileRows({ controls }: { readonly controls: DevControls }): ReactElement {
  const { fileSystem, services } = controls;
  const [files, setFiles] = useState([...fileSystem.files]);

  async function uploadFile(): Promise<void> {
    const file = await services.pickFile();
    if (file !== undefined) {
      const fileName = file.fileName.endsWith(".xlsx") ? MASTER_DATA_FILE_NAME : file.fileName;
      fileSystem.writeFile(joinPath(SEED_DIRECTORY_PATH, fileName), await file.readBytes());
      setFiles([...fileSystem.files]);
    }
  }

  function downloadFile(filePath: string, bytes: Uint8Array): void {
    void services.shareFile({
      fileName: splitPath(filePath).at(-1) ?? "",
      mimeType: "application/octet-stream",
      bytes,
    });
  }

  return (
    <>
      {files.map(([filePath, { bytes }]) => (
        <ListRow
          key={filePath}
          title={filePath}
          subtitle={`${bytes.length} bytes`}
          onPress={() => downloadFile(filePath, bytes)}
        />
      ))}
      <ListRow
        title="Add or replace a file"
        subtitle="A workbook becomes masterdata.xlsx"
        onPress={() => void uploadFile()}
      />
    </>
  );
}
