// Exports the production bundles for iOS and Android, and fails if either contains a file from dev/ or test/.
import { exportApp } from './exportApp.js';

const DEVELOPMENT_PATH = /^\/?(dev|test)\//;

for (const { platform, bytecodeSize, sourcePaths } of exportApp()) {
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `the ${platform} export contains development files: ${developmentPaths.join(', ')}`,
    );
  }
  if (!sourcePaths.some((sourcePath) => /^\/?App\.js$/.test(sourcePath))) {
    throw new Error(
      `the ${platform} source map does not list App.js, so its paths cannot be checked`,
    );
  }
  console.log(
    `${platform}: ${(bytecodeSize / 1e6).toFixed(2)} MB of bytecode, no file from dev/ or test/`,
  );
}
