import { beforeEach, describe, expect, it } from 'vitest'

import { isDiskFullError } from '@/db/storage-errors'
import { exportBackup } from '@/features/backup/export-service'
import { parseBackup } from '@/features/backup/backup-parser'
import { restoreBackup } from '@/features/backup/restore-service'
import { createAccountantExport } from '@/features/filing/export/export-service'
import { createFakeFiles } from '@/test/fake-files'
import {
  createCardPurchaseFile,
  createInvoiceFile,
  createTextFile,
  readSample,
} from '@/test/import-files'
import {
  createImportRequest,
  importAnswering,
  importFiles,
  previewFiles,
  readImportedTables,
} from '@/test/import-helpers'
import { addTransaction, readAllCounterparties, readAllTransactions } from '@/test/ledger-fixtures'
import expectedFigures from '@/test/samples/expected.json'
import { createTestContext, type TestContext } from '@/test/test-context'

import { commitImport } from './import-service'

const SAMPLES = Object.keys(expectedFigures).map(readSample)
const OTHER_NUMBER = '999-81-00029'
const INVOICE = createInvoiceFile('매입', [{}])
const CARD_SLIP = createCardPurchaseFile([{ date: '2026-12-17' }])

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

const typePurchase = (fields: Parameters<typeof addTransaction>[1] = {}) =>
  addTransaction(context, { type: 'purchase', counterpartyName: '한빛상사', ...fields })

describe('importing a file again', () => {
  it('adds nothing the second time', async () => {
    await importFiles(context, SAMPLES)
    expect(await previewFiles(context, SAMPLES)).toMatchObject({
      newCount: 0,
      knownCount: 62,
      hasChanges: false,
    })
  })

  it('adds the rows once when one pick holds the file twice', async () => {
    await importFiles(context, [...SAMPLES, ...SAMPLES])
    expect(await readAllTransactions(context)).toHaveLength(62)
  })

  it('adds only the further rows of an overlapping file', async () => {
    await importFiles(context, [createCardPurchaseFile([{}, {}])])
    const plan = await previewFiles(context, [createCardPurchaseFile([{}, {}, {}])])
    expect(plan).toMatchObject({ newCount: 1, knownCount: 2, reviews: [] })
  })

  it('adds nothing after a backup and restore', async () => {
    await importFiles(context, SAMPLES)
    const { backupStore, sharedBackups } = createFakeFiles()
    await exportBackup(context, backupStore)
    const newPhone = await createTestContext()
    await restoreBackup(newPhone, await parseBackup(sharedBackups.join()))
    expect(await previewFiles(newPhone, SAMPLES)).toMatchObject({ hasChanges: false })
  })

  it('recognises a spreadsheet row whose memo was corrected', async () => {
    const createLedger = (memo: string) =>
      createTextFile('날짜,구분,거래처,합계,메모', `2026-07-01,매출,한빛상사,1100,${memo}`)
    await importFiles(context, [createLedger('납픔')])
    await importFiles(context, [createLedger('납품')])
    expect(await readAllTransactions(context)).toHaveLength(1)
  })
})

describe('matching', () => {
  it.each([
    ['three days apart', { date: '2026-12-12' }, 1],
    ['four days apart', { date: '2026-12-19' }, 0],
    ['of another type', { type: 'sale' }, 0],
    ['of another sign', { isCreditNote: true }, 0],
    ['of another total', { vatAmount: 10_001 }, 0],
  ] as const)('finds %s entries %j to match %i times', async (_, fields, reviewCount) => {
    await typePurchase(fields)
    expect((await previewFiles(context, [INVOICE])).reviews).toHaveLength(reviewCount)
  })

  it.each([
    ['한빛상사', true],
    ['(주) 한빛상사', true],
    ['새롬인쇄', false],
    [null, false],
  ])(
    'for the typed name %s, preselects the same transaction: %s',
    async (counterpartyName, isAccepted) => {
      await typePurchase({ counterpartyName })
      expect((await previewFiles(context, [INVOICE])).reviews).toMatchObject([{ isAccepted }])
    },
  )

  it("takes the file's date, amounts and evidence, and keeps the memo and category", async () => {
    const { id } = await typePurchase({ memo: '접대', taxCategory: 'nonDeductible' })
    await importFiles(context, [
      createCardPurchaseFile([{ date: '2026-12-17', supply: 100_001, vat: 9999 }]),
    ])
    expect(await readAllTransactions(context)).toMatchObject([
      {
        id,
        date: '2026-12-17',
        vatAmount: 9999,
        evidenceType: 'card',
        memo: '접대',
        taxCategory: 'nonDeductible',
      },
    ])
  })

  it('adds a match that the user calls new', async () => {
    await typePurchase()
    await importAnswering(context, [INVOICE], false)
    expect(await readAllTransactions(context)).toHaveLength(2)
  })

  it('gives a typed entry to the row whose counterparty agrees', async () => {
    await typePurchase({ date: '2026-12-13' })
    const file = createInvoiceFile('매입', [
      { date: '2026-12-13', name: '새롬', businessNumber: OTHER_NUMBER },
      {},
    ])
    const { reviews } = await previewFiles(context, [file])
    expect(reviews).toMatchObject([{ incoming: { counterpartyName: '한빛상사' } }])
  })

  it.each([
    ['the invoice first', [[INVOICE], [CARD_SLIP]]],
    ['the card slip first', [[CARD_SLIP], [INVOICE]]],
    ['both at once', [[CARD_SLIP, INVOICE]]],
  ])('counts an invoice paid by card once, as an invoice, with %s', async (_, picks) => {
    for (const files of picks) await importFiles(context, files)
    expect(await readAllTransactions(context)).toMatchObject([
      { date: '2026-12-15', evidenceType: 'taxInvoice' },
    ])
    expect(await previewFiles(context, [INVOICE, CARD_SLIP])).toMatchObject({ knownCount: 2 })
  })

  it('deducts an invoice whose card slip was marked 불공제', async () => {
    await importFiles(context, [createCardPurchaseFile([{ label: '불공제' }]), INVOICE])
    expect(await readAllTransactions(context)).toMatchObject([{ taxCategory: 'taxable' }])
  })

  it('matches a transaction once for each kind of list', async () => {
    await importFiles(context, [INVOICE, CARD_SLIP])
    const plan = await previewFiles(context, [createCardPurchaseFile([{ date: '2026-12-16' }])])
    expect(plan).toMatchObject({ newCount: 1, reviews: [] })
  })

  it('does not match rows whose business numbers differ', async () => {
    const plan = await previewFiles(context, [
      INVOICE,
      createCardPurchaseFile([{ businessNumber: OTHER_NUMBER }]),
    ])
    expect(plan).toMatchObject({ newCount: 2, reviews: [] })
  })
})

describe("Hometax's deduction decision", () => {
  it.each([
    ['공제', '불공제', 'nonDeductible'],
    ['불공제', '공제', 'taxable'],
  ])('follows a change from %s to %s', async (before, after, taxCategory) => {
    await importFiles(context, [createCardPurchaseFile([{ label: before }])])
    await importFiles(context, [createCardPurchaseFile([{ label: after }])])
    expect(await readAllTransactions(context)).toMatchObject([{ taxCategory }])
  })

  it("leaves the user's own category when the file has not changed", async () => {
    await importFiles(context, [CARD_SLIP])
    const [{ id = '' } = {}] = await readAllTransactions(context)
    await typePurchase({ id, taxCategory: 'nonDeductible' })
    expect(await previewFiles(context, [CARD_SLIP])).toMatchObject({
      reviews: [],
      hasChanges: false,
    })
  })
})

describe('counterparties', () => {
  it('finds one by number under another name', async () => {
    await importFiles(context, [createInvoiceFile('매입', [{}, { name: '한빛상사 부산점' }])])
    expect(await readAllCounterparties(context)).toMatchObject([{ name: '한빛상사', useCount: 2 }])
  })

  it('gives a typed one its business number', async () => {
    await typePurchase({ supplyAmount: 5 })
    await importFiles(context, [INVOICE])
    expect(await readAllCounterparties(context)).toMatchObject([
      { businessNumber: '9998100015', useCount: 2 },
    ])
  })

  it('keeps two numbers apart under one name of 60 characters', async () => {
    const name = '가'.repeat(60)
    await importFiles(context, [
      createInvoiceFile('매입', [{ name }, { name, businessNumber: OTHER_NUMBER }]),
    ])
    const names = (await readAllCounterparties(context)).map((counterparty) => counterparty.name)
    expect(names).toEqual([`${'가'.repeat(44)}… (999-81-00029)`, name])
  })

  it('stores no address, e-mail address, card number or resident number', async () => {
    await importFiles(context, [
      createInvoiceFile('매출', [{ businessNumber: '900101-1234567' }]),
      CARD_SLIP,
    ])
    expect(JSON.stringify(await readImportedTables(context))).not.toMatch(
      /예시로|example\.com|1234-?5678-?9012|900101/,
    )
  })
})

describe("the app's own export", () => {
  async function exportLedger() {
    await typePurchase({
      isFixedAsset: true,
      taxCategory: 'nonDeductible',
      vatAmount: 9990,
      memo: '=1+1',
    })
    await addTransaction(context, {
      isCreditNote: true,
      evidenceType: 'none',
      enteredBasis: 'total',
    })
    await addTransaction(context, { taxCategory: 'zeroRated', evidenceType: 'card', memo: '합계' })
    await addTransaction(context, { supplyAmount: 9, evidenceType: 'cashReceipt' })
    const { fileName, bytes } = await createAccountantExport(context, {
      period: { year: 2026, half: 2 },
      kind: 'final',
    })
    return { name: fileName, bytes }
  }

  it('is recognised by id on the same phone', async () => {
    expect(await previewFiles(context, [await exportLedger()])).toMatchObject({
      knownCount: 4,
      hasChanges: false,
    })
  })

  it('gives another phone the same ids and tax fields', async () => {
    const newPhone = await createTestContext()
    await importFiles(newPhone, [await exportLedger()])
    const originals = (await readAllTransactions(context)).map(
      ({ createdAt: _createdAt, updatedAt: _updatedAt, counterpartyId: _id, ...fields }) => fields,
    )
    expect(await readAllTransactions(newPhone)).toMatchObject(originals)
  })
})

describe('the commit', () => {
  it('is not preceded by any write in the preview', async () => {
    await typePurchase()
    const before = await readImportedTables(context)
    await previewFiles(context, [INVOICE, ...SAMPLES])
    expect(await readImportedTables(context)).toEqual(before)
  })

  it('reports rising progress that ends at 1', async () => {
    const fractions: number[] = []
    await commitImport(
      context,
      await createImportRequest(SAMPLES),
      (fraction) => void fractions.push(fraction),
    )
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1])
  })

  it('changes nothing when the disk is full', async () => {
    await typePurchase()
    const before = await readImportedTables(context)
    await context.connection.execute('PRAGMA max_page_count = 1')
    await expect(importFiles(context, [INVOICE, ...SAMPLES])).rejects.toSatisfy(isDiskFullError)
    expect(await readImportedTables(context)).toEqual(before)
  })
})
