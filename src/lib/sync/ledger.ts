import { z } from 'zod';
import { parseWithDefaults } from '../model/recordFile';
import type { RecordFiles } from '../services';
import type { Grave } from './merge';

/** Lies beside the records, and is not taken for one because it does not end in `.json`. */
export const LEDGER_FILE = 'sync.ledger';

const graveSchema: z.ZodType<Grave> = z.object({
  updatedAt: z.string(),
  seen: z.record(z.string(), z.string()).optional(),
  deletedWithPack: z.boolean().optional(),
  replacedBy: z.string().nullable().optional(),
});

export const graveOf = (tombstone: Grave) => graveSchema.parse(tombstone);

const byId = <T>(value: z.ZodType<T>) =>
  z
    .array(z.tuple([z.string(), value]))
    .default([])
    .transform(entries => new Map(entries));

const ledgerSchema = z.object({
  /** The iCloud account that this library was merged with. */
  account: z.string().nullable().default(null),
  /** For each cloud file, its token when it last held the same version as this install. */
  tokens: byId(z.string()),
  /** When this install first held each tombstone, by its own clock. */
  held: byId(z.object({ updatedAt: z.string(), since: z.number() })),
  graves: byId(graveSchema),
});

export type Ledger = ReturnType<typeof openLedger>;

/** What this install remembers about sync. Callers change it in place, then save. */
export function openLedger(files: RecordFiles, text: string | null | undefined) {
  const ledger = parseWithDefaults(ledgerSchema, text);
  const serialize = () =>
    JSON.stringify({
      account: ledger.account,
      tokens: [...ledger.tokens],
      held: [...ledger.held],
      graves: [...ledger.graves],
    });
  let saved = text ?? serialize();

  return Object.assign(ledger, {
    async save() {
      const current = serialize();
      if (current !== saved) await files.write(LEDGER_FILE, current);
      saved = current;
    },
  });
}
