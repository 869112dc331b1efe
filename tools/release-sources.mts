import path from 'node:path';
import type { Plugin } from 'rolldown';

const DEVELOPMENT_SOURCE = /^(dev|test|bench)[\\/]/;

/** Throws if any of `sourcePaths` is under dev/, test/ or bench/ of the working directory. */
export function assertReleaseSources(sourcePaths: Iterable<string>): void {
  const rejectedPaths = [...sourcePaths]
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_SOURCE.test(sourcePath));
  if (rejectedPaths.length > 0)
    throw new Error(`A release bundle must not contain ${rejectedPaths.join(', ')}.`);
}

/** A Rolldown or Vite plugin that fails the build if its module graph has a development source. */
export function rejectDevelopmentSources(): Plugin {
  return {
    name: 'reject-development-sources',
    buildEnd() {
      assertReleaseSources(this.getModuleIds());
    },
  };
}
