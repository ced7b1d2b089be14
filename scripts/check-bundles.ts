// Fails if an exported phone bundle contains a module from dev/ or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE = /apps\/mobile\/(dev|src\/testing)\/|node_modules\/react-native-web\//;

for (const platform of ['ios', 'android']) {
  const directory = `${BUNDLE_DIRECTORY}/${platform}`;
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);

  const bundlePath = `${directory}/${bundleName}`;
  // Every source map has a sources array.
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => source.endsWith('apps/mobile/src/App.tsx'))) {
    throw new Error(`${bundlePath}.map does not list apps/mobile/src/App.tsx`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}
