const VERSION_PATTERN = /^\d+(\.\d+)*$/;

/** Compares the parts numerically. A malformed version is never newer. */
export function isNewerVersion(candidate: string, installed: string): boolean {
  if (!VERSION_PATTERN.test(candidate)) {
    return false;
  }
  const installedParts = installed.split('.');
  const differences = candidate
    .split('.')
    .map(
      (part, index) =>
        Number(part) - parseInt(installedParts[index] ?? '0', 10),
    );
  return (differences.find(difference => difference !== 0) ?? 0) > 0;
}
