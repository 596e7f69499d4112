import { expect, it } from 'vitest';

import { createVocabFixture, getTimeAt } from '../../../test/vocab-fixture.js';
import { users } from '../../db/schema/users.js';

it('keeps the newest value of each setting separately', async () => {
  const { client } = await createVocabFixture();
  await client.patch('/settings').send({ theme: 'dark', updatedAt: getTimeAt(-10) });

  await client.patch('/settings').send({ theme: 'light', hskLevel: 3, updatedAt: getTimeAt(-20) });

  expect((await client.get('/settings')).body).toEqual({ theme: 'dark', hskLevel: 3 });
});

it('stores a cleared HSK level', async () => {
  const { client } = await createVocabFixture();
  await client.patch('/settings').send({ hskLevel: 3 });

  const { body } = await client.patch('/settings').send({ hskLevel: null });

  expect(body).toEqual({ hskLevel: null });
});

it('writes uiLanguage, theme and showPinyin to the user', async () => {
  const { client, server } = await createVocabFixture();
  const settings = { uiLanguage: 'es', theme: 'dark', showPinyin: false };

  await client.patch('/settings').send(settings).expect(200);

  expect(await server.database.select().from(users)).toMatchObject([settings]);
});

it('does not write other fields of the user', async () => {
  const { client, server } = await createVocabFixture();

  await client.patch('/settings').send({ role: 'editor', adsRemoved: true });

  expect(await server.database.select().from(users)).toMatchObject([{ role: 'learner', adsRemoved: false }]);
});
