// Fails if the bundles in dist/ or the production server contain code from a dev or test directory,
// or if a bundle exceeds its size limit. Run it after `npm run build`.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEV_PATH_PATTERN = /(^|\/)(dev|test|__tests__)(\/|$)/;
const MAX_BUNDLE_BYTES = 5_000_000;

/** Returns the path of the file with `extension` in a platform's bundle directory. */
function findBundleFile(platform, extension) {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${bundleDirectory} has no ${extension} file`);
  return path.join(bundleDirectory, fileName);
}

/** Lists the project's files in a platform's bundle, from the bundle's source map. */
function listBundleSources(platform) {
  const { sources } = JSON.parse(fs.readFileSync(findBundleFile(platform, '.map')));
  return sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

/** Lists the project's packages that are linked into the production binary. */
function listServerPackages() {
  const template = '{{if and .Module .Module.Main}}{{.ImportPath}}{{end}}';
  return execFileSync('go', ['list', '-deps', '-f', template, './cmd/rosini'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    encoding: 'utf8',
  })
    .split('\n')
    .filter(Boolean);
}

function checkSources(buildName, sources) {
  if (sources.length === 0) throw new Error(`${buildName}: found no sources to check`);

  const devSources = sources.filter((source) => DEV_PATH_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`${buildName} contains ${devSources.join(', ')}`);

  console.log(`${buildName}: none of ${sources.length} sources is from a dev or test directory`);
}

function checkBundleSize(buildName, platform) {
  const { size } = fs.statSync(findBundleFile(platform, '.hbc'));
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`${buildName} has ${size} bytes, and must be under ${MAX_BUNDLE_BYTES}`);
  }

  console.log(`${buildName}: ${size} bytes of Hermes bytecode, under ${MAX_BUNDLE_BYTES}`);
}

checkBundleSize('iOS bundle', 'ios');
checkBundleSize('Android bundle', 'android');
checkSources('iOS bundle', listBundleSources('ios'));
checkSources('Android bundle', listBundleSources('android'));
checkSources('Server binary', listServerPackages());
