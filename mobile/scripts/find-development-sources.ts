const DEVELOPMENT_SOURCE = /\/(dev|test|preview)\/|\.test\.tsx?$/;
const ENTRY_SOURCE = '/mobile/index.ts';

/** `sources` are a source map's paths, which Metro writes relative to the repository root. */
export function findDevelopmentSources(sources: string[]): string[] {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources must include ${ENTRY_SOURCE}; the source map has another layout`);
  }
  return sources.filter(
    (source) => !source.includes('/node_modules/') && DEVELOPMENT_SOURCE.test(source),
  );
}
