/** Worker script: returns the text of a CSV file. */
const {decodeText} = require('./decodeText');
const {postResult} = require('./fileContent');

postResult(decodeText, 'not_a_spreadsheet');
