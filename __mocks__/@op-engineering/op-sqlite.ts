import initSqlJs from 'sql.js';

import type { SqlValue } from '@appTypes/Device';

import { SqlJsDatabase } from '../../test/device/SqlJsDatabase';

/** Each call opens an empty database. */
export const open = jest.fn(() => {
  const whenOpen = initSqlJs().then(
    ({ Database }) => new SqlJsDatabase(new Database()),
  );
  return {
    async execute(sql: string, params?: SqlValue[]) {
      const database = await whenOpen;
      return { rows: await database.execute(sql, params) };
    },
  };
});
