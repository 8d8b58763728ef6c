// Builds the release bundle of each phone and compiles it to Hermes bytecode, which rejects code
// that Metro accepts. Fails when a bundle contains a module from dev/.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {requireValue} from '../../src/utils/collections';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from './expoCli';

const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function listDevelopmentModules(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const projectPaths = sources.map(source =>
    source.replace(process.cwd(), '').replaceAll('\\', '/'),
  );
  return projectPaths.filter(path => /^\/?(dev|e2e|model)\//.test(path));
}

function bundlePlatform(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export:embed', ...flags], {
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });

  const developmentModules = listDevelopmentModules(`${bundlePath}.map`);
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const compilerPath = requireValue(
    HERMESC_PATHS[process.platform],
    `hermesc for ${process.platform}`,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compilerPath}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 2 ** 20).toFixed(1)} MiB`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
bundlePlatform('android');
bundlePlatform('ios');
