// If the map's paths ever change form, missing these fails the check, which would otherwise pass.
const ENTRY_FILES = ['/index.js', '/App.js', '/platform.js'];

const UNSHIPPED_FOLDER = /^\/(dev|test|scripts|plugins)\//;

/** `sources` are a source map's paths. The web-only packages are among the `devPackages`. */
export function bundleProblems(sources, devPackages) {
  const files = sources.map((source) => source.replaceAll('\\', '/'));
  const isStowaway = (file) =>
    UNSHIPPED_FOLDER.test(file) ||
    devPackages.some((name) => file.includes(`/node_modules/${name}/`));
  return [
    ...ENTRY_FILES.filter((file) => !files.includes(file)).map((file) => `lacks ${file}`),
    ...files.filter(isStowaway).map((file) => `holds ${file}`),
  ];
}
