import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Test logins, development secrets and the sample AI client. */
const DEVELOPMENT_TEXT_PATTERN = /tonelark\.test|development-only|TONELARK_API_URL|Sample breakdown/;
const DEVELOPMENT_SOURCE_PATTERN = /^(\.\.)?\/?(dev|test|e2e)\//;
const PLACEHOLDER_API_URL = 'https://api.example.com';

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => source.endsWith('src/entry.tsx'))) {
    throw new Error(`${sourceMapPath} does not list src/entry.tsx`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function formatSize(paths: string[]): string {
  return `${(paths.reduce((byteCount, path) => byteCount + statSync(path).size, 0) / 1e6).toFixed(1)} MB`;
}

rmSync('server/dist', { recursive: true, force: true });
execSync('npm run build --prefix server', { stdio: 'inherit' });
// The Hermes compiler ships for x86-64 Linux only.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, ...process.env },
});

const exportedFiles = listFiles('dist/_expo');
const bundles = exportedFiles.filter((path) => !path.endsWith('.map'));
const problems = [
  ...exportedFiles.filter((path) => path.endsWith('.map')).flatMap(listDevelopmentSources),
  ...[...bundles, ...listFiles('server/dist')].filter((path) =>
    DEVELOPMENT_TEXT_PATTERN.test(readFileSync(path, 'latin1')),
  ),
];

for (const bundle of bundles) console.log(`${bundle}: ${formatSize([bundle])}`);
console.log(`Assets: ${formatSize(listFiles('dist/assets'))}`);
if (problems.length > 0) {
  console.error(`The release holds development code:\n${problems.join('\n')}`);
  process.exit(1);
}
console.log('The app bundles and the built server hold no development code.');
