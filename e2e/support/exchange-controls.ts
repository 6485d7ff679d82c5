import type { Page } from "@playwright/test";

/** Writes a file of the in-memory provider, as a PC or another phone would. */
export function writeRemoteFile(page: Page, filePath: string, content: string | object) {
  const text = typeof content === "string" ? content : JSON.stringify(content);
  return page.evaluate(
    (file) => devControls.fileSystem.writeFile(file.filePath, new TextEncoder().encode(file.text)),
    { filePath, text },
  );
}

/** Makes each write of a record book fail with `errorCode`, or never finish if that is absent. */
export function interruptBookWrites(page: Page, errorCode?: string) {
  return page.evaluate(async (code) => {
    const { syncFolder } = devControls.services.syncProviders[0];
    const { write } = syncFolder;
    // The bundle exposes no classes, so a failing request supplies the SyncFolderError.
    const error = await syncFolder.read("/missing").catch((readError) => readError);
    syncFolder.write = (filePath, bytes) => {
      if (!filePath.endsWith(".xlsx")) {
        return write(filePath, bytes);
      }
      return code ? Promise.reject(Object.assign(error, { code })) : new Promise(() => undefined);
    };
  }, errorCode);
}
