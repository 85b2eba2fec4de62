import ledger from './0000_ledger.sql'
import taxDetails from './0001_tax_details.sql'
import importsAndUndo from './0002_imports_and_undo.sql'

/** In order of application. `PRAGMA user_version` counts the ones that a database has had. */
export const migrations = [ledger, taxDetails, importsAndUndo]
