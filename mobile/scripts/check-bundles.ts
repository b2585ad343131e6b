import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findDevelopmentSources } from './find-development-sources.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const MAX_BYTECODE_BYTES = 6_500_000;

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Prints the bundle's size and returns a message for each check that it fails. */
function checkBundle(platform: string, fileName: string): string[] {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, fileName));
  const { sources } = sourceMapSchema.parse(readJson(`${fileName}.map`));
  console.log(`${platform}: ${formatMegabytes(size)} of bytecode, ${sources.length} modules`);

  const failures = findDevelopmentSources(sources).map(
    (source) => `The ${platform} bundle contains the development module ${source}`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    failures.push(`The ${platform} bundle exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  return failures;
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
const failures = Object.entries(fileMetadata).flatMap(([platform, { bundle }]) =>
  checkBundle(platform, bundle),
);
if (failures.length > 0) throw new Error(failures.join('\n'));
console.log('Neither bundle contains a module from dev/, test/ or preview/.');
