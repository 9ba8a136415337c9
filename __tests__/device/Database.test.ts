import { open } from '@op-engineering/op-sqlite';

import { openDatabase } from '@device/Database';

test('opens offing.sqlite in the default location', () => {
  openDatabase();

  expect(open).toHaveBeenLastCalledWith({ name: 'offing.sqlite' });
});

test('binds parameters and returns rows keyed by column name', async () => {
  const rows = await openDatabase().execute(
    'SELECT ? AS title, ? AS line_count',
    ['Analysis', 1204],
  );

  expect(rows).toEqual([{ title: 'Analysis', line_count: 1204 }]);
});
