// Fails if an exported release contains a module from dev/ or exceeds a size limit.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BUNDLE_MEGABYTES = 7.5;
const MAX_ASSET_MEGABYTES = 2.5;
const DEV_MODULE_PATTERN = /^\/?dev\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const exportDirectory = process.argv[2] ?? 'dist';

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8')) as Content;
}

function reportCheck(description: string, hasPassed: boolean): void {
  console.log(`${hasPassed ? 'ok' : 'FAILED'}: ${description}`);
  if (!hasPassed) process.exitCode = 1;
}

function checkSize(label: string, relativePaths: string[], maxMegabytes: number): void {
  const sizes = [...new Set(relativePaths)].map(
    (file) => statSync(path.join(exportDirectory, file)).size,
  );
  const megabytes = sizes.reduce((sum, size) => sum + size, 0) / 1024 ** 2;
  reportCheck(`${label}: ${megabytes.toFixed(2)} MB <= ${maxMegabytes}`, megabytes <= maxMegabytes);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformFiles> }>(
  'metadata.json',
);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ''));
  const devModules = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
  reportCheck(`${platform} source map lists /App.tsx`, modulePaths.includes('/App.tsx'));
  reportCheck(`${platform} modules from dev/: [${devModules.join(', ')}]`, devModules.length === 0);
  checkSize(
    `${platform} assets`,
    assets.map((asset) => asset.path),
    MAX_ASSET_MEGABYTES,
  );
}
checkSize('android bundle', [fileMetadata.android.bundle], MAX_ANDROID_BUNDLE_MEGABYTES);
