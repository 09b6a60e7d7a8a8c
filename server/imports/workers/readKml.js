/** Worker script: returns the placemarks of a KML or KMZ file. */
const {workerData} = require('node:worker_threads');
const {kmlWithFolders} = require('@tmcw/togeojson');
const {DOMParser} = require('@xmldom/xmldom');
const {decodeText} = require('./decodeText');
const {
  checkRowCount,
  isZipArchive,
  postResult,
  unpackArchive,
} = require('./fileContent');

const KML_ENTRY_NAME = /^(?!__MACOSX\/).*\.kml$/i;

/** Prefixes that exporters use without declaring them. */
const IMPLIED_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

// Without onError, the parser prints recoverable errors. Fatal ones still throw.
const parser = new DOMParser({
  locator: false,
  xmlns: IMPLIED_NAMESPACES,
  onError() {},
});

function toPlainText(description) {
  return String(description?.value ?? description ?? '')
    .replace(/<(br|\/p|\/div|\/tr)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ')
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

function toPlacemark({geometry, properties}, folderNames) {
  const {name, description, ...attributes} = properties;
  return {
    folderNames,
    name: String(name ?? '').trim(),
    description: toPlainText(description),
    attributeText: Object.entries(attributes)
      .map(([key, value]) => `${key}: ${value}`)
      .join('\n'),
    position: geometry?.type === 'Point' ? geometry.coordinates : null,
  };
}

function listPlacemarks({children}, folderNames) {
  return children.flatMap(child => {
    if (child.type !== 'folder') {
      return toPlacemark(child, folderNames);
    }
    const name = child.meta.name?.trim();
    return listPlacemarks(child, name ? [...folderNames, name] : folderNames);
  });
}

function readKml(content) {
  const files = isZipArchive(content)
    ? Object.values(unpackArchive(content, KML_ENTRY_NAME))
    : [content];
  if (files.length === 0) {
    throw new Error('The archive has no .kml entry');
  }
  const texts = files.map(bytes => decodeText(bytes).trim());
  checkRowCount(texts.join(''), '<Placemark', workerData.maxRows);
  return texts.flatMap(text =>
    listPlacemarks(
      kmlWithFolders(parser.parseFromString(text, 'text/xml')),
      [],
    ),
  );
}

postResult(readKml, 'not_a_map_file');
