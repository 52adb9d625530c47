// Fails if the bundles in dist/ or the production server contain code from a dev or test directory.
// Run it after `npm run build`.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEV_PATH_PATTERN = /(^|\/)(dev|test|__tests__)(\/|$)/;

/** Lists the project's files in a platform's bundle, from the bundle's source map. */
function listBundleSources(platform) {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    )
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

checkSources('iOS bundle', listBundleSources('ios'));
checkSources('Android bundle', listBundleSources('android'));
checkSources('Server binary', listServerPackages());
