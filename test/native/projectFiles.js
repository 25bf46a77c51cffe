const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Relative paths in this module start at the project root. */
function resolvePath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

function readText(...segments) {
  return fs.readFileSync(resolvePath(...segments), 'utf8');
}

/** Throws for malformed XML. Attributes become properties. */
function readXml(...segments) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return parser.parse(readText(...segments), true);
}

/** Returns the paths under `directory` that match `pattern`, relative to `directory`. */
function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the light and the dark value of a theme colour. */
function readThemeColors(colorName) {
  const pattern = new RegExp(`(?<=\\b${colorName}: ')#\\w+`, 'g');
  return readText('src/constants/colors.ts').match(pattern);
}

module.exports = {
  PROJECT_ROOT,
  listFiles,
  readText,
  readThemeColors,
  readXml,
  resolvePath,
};
