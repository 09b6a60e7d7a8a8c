export const MAX_IMPORT_MEGABYTES = 50;

/** Applies to the upload, and to the unpacked content of an XLSX or KMZ file. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Rows of a spreadsheet, or placemarks of a KML document. */
export const MAX_IMPORT_ROWS = 200_000;

/** A report counts every row, but lists at most this many of each outcome. */
export const MAX_LISTED_ROWS = 1000;

/** The header must be among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROWS = 50;

/** Rows of one customer, and namesakes of one row. Each is compared with all the others. */
export const MAX_RELATED_ROWS = 1000;

export const MAX_IMPORT_COLUMNS = 256;
