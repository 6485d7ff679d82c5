import { execFile } from "node:child_process";
import { access, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

/** Converts `inputPath` into `outputDirectory`, which must be another directory, and returns the new path. */
export async function convertWithLibreOffice(
  inputPath: string,
  format: "pdf" | "xlsx",
  outputDirectory: string,
) {
  // With a shared profile, a second instance passes its job to the first and exits at once.
  const profileDirectory = await mkdtemp(path.join(tmpdir(), "espalier-libreoffice-"));
  try {
    await promisify(execFile)("soffice", [
      `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`,
      "--headless",
      "--convert-to",
      format,
      "--outdir",
      outputDirectory,
      inputPath,
    ]);
  } finally {
    await rm(profileDirectory, { recursive: true, force: true });
  }
  const outputPath = path.join(outputDirectory, `${path.parse(inputPath).name}.${format}`);
  // soffice exits with status 0 even if the conversion failed.
  await access(outputPath);
  return outputPath;
}
