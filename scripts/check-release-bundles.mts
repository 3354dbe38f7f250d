/** Builds both release bundles, and fails if one contains a module from dev/ or is too large. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MEGABYTES = 6;
// The bundles are never run, so the URL only has to pass release validation.
const API_URL = 'https://placard.example';
const HERMESC_PATH = resolvePackageFile(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function resolvePackageFile(specifier: string): string {
  return fileURLToPath(import.meta.resolve(specifier));
}

/** Writes the bundle to `bundlePath` and returns the paths of its modules. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  // Xcode and Gradle also leave minification to Hermes.
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, PLACARD_API_URL: API_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections.flatMap(section => section.map.sources);
}

/** Compiles `bundlePath` and returns the size of its bytecode in megabytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
}

function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const modulePaths = buildBundle(platform, bundlePath);
  const megabytes = compileBundle(bundlePath);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${modulePaths.length} modules`,
  );

  const errors = modulePaths
    .filter(modulePath => modulePath.startsWith(DEV_DIRECTORY))
    .map(
      modulePath =>
        `${platform}: bundle contains ${path.relative(PROJECT_ROOT, modulePath)}`,
    );
  if (megabytes >= BYTECODE_LIMIT_MEGABYTES) {
    errors.push(
      `${platform}: bytecode must be under ${BYTECODE_LIMIT_MEGABYTES} MB`,
    );
  }
  return errors;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'placard-bundles-'));
try {
  const errors = ['ios', 'android'].flatMap(platform =>
    checkBundle(platform, outputDirectory),
  );
  errors.forEach(error => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
