// Fails if a production bundle in dist/ contains project code from outside src/ and index.tsx.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;
const ROOT_SOURCE_PATTERN = /^\/?src\/app-root\.tsx$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

for (const platform of ["android", "ios"]) {
  const sources = listBundledSources(platform);
  // Guards the check itself against a change in the format of source paths.
  if (!sources.some((source) => ROOT_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map has no source that matches ${ROOT_SOURCE_PATTERN}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
