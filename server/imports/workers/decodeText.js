const {TextDecoder} = require('@exodus/bytes/encoding-lite.js');
const {ensureString} = require('ensure-string');

// The TextDecoder of Node 20 and 22 reads Windows-1252 as ISO-8859-1, which
// loses ’, – and €. This standard-conforming one applies to this worker only.
global.TextDecoder = TextDecoder;

module.exports = {decodeText: ensureString};
