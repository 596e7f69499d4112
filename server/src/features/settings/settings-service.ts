import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { type UserSettingRow, userSettings } from '../../db/schema/sync.js';
import { users } from '../../db/schema/users.js';
import { isNewestEdit, resolveEditTime } from '../mutations/edit-time.js';
import { runMutation, type SyncDependencies } from '../mutations/run-mutation.js';
import type { Settings, SettingsUpdate } from './settings-schemas.js';

/** These are also fields of the User record. */
const USER_FIELD_NAMES = new Set(['uiLanguage', 'theme', 'showPinyin']);

export interface SettingsService {
  getSettings(userId: string): Promise<Settings>;
  updateSettings(userId: string, update: SettingsUpdate): Promise<Settings>;
}

export function decodeSettings(rows: UserSettingRow[]): Settings {
  return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.encodedValue) as unknown]));
}

function listSettingRows(queryable: Queryable, userId: string): Promise<UserSettingRow[]> {
  return queryable.select().from(userSettings).where(eq(userSettings.userId, userId));
}

export function createSettingsService(dependencies: SyncDependencies): SettingsService {
  async function getSettings(userId: string): Promise<Settings> {
    return decodeSettings(await listSettingRows(dependencies.database, userId));
  }

  return {
    getSettings,

    async updateSettings(userId, { mutationId, updatedAt: requestedAt, ...settings }) {
      await runMutation(dependencies, { userId, mutationId }, async (context) => {
        const { transaction, now } = context;
        const rows = await listSettingRows(transaction, userId);
        for (const [name, value] of Object.entries(settings)) {
          const storedAt = rows.find((row) => row.name === name)?.updatedAt;
          const updatedAt = resolveEditTime(requestedAt, now, storedAt);
          if (!isNewestEdit(updatedAt, storedAt)) continue;

          const fields = {
            encodedValue: JSON.stringify(value),
            updatedAt,
            sequence: context.allocateSequence(),
          };
          await transaction
            .insert(userSettings)
            .values({ userId, name, ...fields })
            .onDuplicateKeyUpdate({ set: fields });
          if (USER_FIELD_NAMES.has(name)) {
            await transaction
              .update(users)
              .set({ [name]: value })
              .where(eq(users.id, userId));
          }
        }
      });
      return getSettings(userId);
    },
  };
}
