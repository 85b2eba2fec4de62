export const MAX_FILE_MEGABYTES = 20
export const MAX_UNPACKED_MEGABYTES = 200
export const MAX_ROW_COUNT = 100_000

/** The header must be among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50
/** What a sheet may hold in all: the data rows, and the title, header and total rows. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT

export const BYTES_PER_MEGABYTE = 1024 * 1024
