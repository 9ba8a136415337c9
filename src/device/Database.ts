import { open } from '@op-engineering/op-sqlite';

import type { Database } from '@appTypes/Device';

export function openDatabase(): Database {
  const connection = open({ name: 'offing.sqlite' });
  return {
    execute: async (sql, params) =>
      (await connection.execute(sql, params)).rows,
  };
}
