import { describe, expect, it, vi } from 'vitest'

import { BackupTooLargeError, MAX_BACKUP_BYTES, readBackupText } from './files'

function createFile(bytes: Uint8Array, byteCount = bytes.length) {
  return { name: 'backup', byteCount, readBytes: vi.fn(async () => bytes) }
}

describe('readBackupText', () => {
  it('decodes UTF-8', async () => {
    expect(await readBackupText(createFile(Buffer.from('한빛')))).toBe('한빛')
  })

  it('refuses CP949 instead of garbling it', async () => {
    const file = createFile(Buffer.from('c7d1bafb', 'hex'))

    await expect(readBackupText(file)).rejects.toThrow(TypeError)
  })

  it('refuses a file above the limit without reading it', async () => {
    const file = createFile(new Uint8Array(), MAX_BACKUP_BYTES + 1)

    await expect(readBackupText(file)).rejects.toThrow(BackupTooLargeError)

    expect(file.readBytes).not.toHaveBeenCalled()
  })
})
