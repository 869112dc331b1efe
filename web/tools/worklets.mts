import type { Plugin } from 'vite';

const OUR_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const WORKLET_LIBRARIES = /\/react-native-zoom-toolkit\/.*\.js$/;

/** Without this Babel plugin, gestures do nothing in a build. Babel is slow, so it sees few files. */
export function worklets(files = [OUR_SOURCE, WORKLET_LIBRARIES]): Plugin {
  return {
    name: 'ripieno:worklets',
    transform: {
      filter: {
        id: files,
        code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
      },
      async handler(source, filename) {
        const { transformAsync } = await import('@babel/core');
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
