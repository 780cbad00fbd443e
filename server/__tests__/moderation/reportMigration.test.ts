import {randomUUID} from 'node:crypto';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/launcher/databaseUrl';
import {createDatabase} from '../../src/db/database';
import {createMigrator} from '../../src/db/migrator';
import {createPool} from '../../src/db/pool';

const [reporterId, authorId, planId, messageId, mediaId] = Array.from({length: 5}, () =>
  randomUUID(),
);

function encodeSnapshot(...entries: [contentType: string, text: string, photoMediaId?: string][]) {
  return JSON.stringify(
    entries.map(([contentType, text, photoMediaId = null]) => ({contentType, text, photoMediaId})),
  );
}

const RELEASED_ROWS = `
  insert into users (id, email, created_at)
  values ('${reporterId}', 'rita@example.com', now()), ('${authorId}', 'axel@example.com', now());
  insert into plans (id, lat, lng, start_at, duration_min, category, geohash, host_id, client_id, pitch,
    place_name, time_zone, created_at, updated_at)
  values ('${planId}', 0, 0, now(), 60, 'coffee', 's', '${authorId}', '${planId}', 'Pitch', 'Park', 'UTC', now(), now());
  insert into rsvps (plan_id, user_id, plan_version, state, changed_at)
  values ('${planId}', '${reporterId}', 1, 'going', now());
  insert into messages (id, plan_id, sequence_number, message_type, sender_id, text, sent_at)
  values ('${messageId}', '${planId}', 1, 'user', '${authorId}', 'Abuse', '2030-01-01T00:00Z');
  insert into reports (reporter_id, target_user_id, target_type, target_id, reason, snapshot, created_at, resolved_at)
  select '${reporterId}', '${authorId}', type, id::uuid, reason, snapshot::jsonb, to_timestamp(index), resolved_at
  from (values
    (1, 'user', '${authorId}', 'Resolved', '[]', now()),
    (2, 'user', '${authorId}', 'First', '${encodeSnapshot(['displayName', 'Axel'], ['message', 'Abuse'])}', null),
    (3, 'user', '${authorId}', 'Second', '${encodeSnapshot(['displayName', 'Axel'], ['message', 'Removed since', mediaId])}', null),
    (4, 'plan', '${planId}', 'Spam', '${encodeSnapshot(['pitch', 'Pitch'])}', null),
    (5, 'message', '${messageId}', 'Rude', '${encodeSnapshot(['message', 'Abuse'])}', null)
  ) report (index, type, id, reason, snapshot, resolved_at)`;

it("merges a reporter's open reports of one target, and links stored snapshots to their originals", async () => {
  const databaseUrl = await createTemporaryDatabase('nowish_test_reports');
  const pool = createPool(databaseUrl);
  const database = createDatabase(pool);
  try {
    await createMigrator(database).migrateTo('012_drop_rsvp_user_index');
    await pool.query(RELEASED_ROWS);

    expect((await createMigrator(database).migrateTo('017_report_evidence')).error).toBeUndefined();

    const reports = await database.selectFrom('reports').selectAll().orderBy('createdAt').execute();
    expect(reports).toMatchObject([
      {reasons: ['Resolved']},
      {reasons: ['First', 'Second'], mediaIds: [mediaId]},
      {reasons: ['Spam']},
      {reasons: ['Rude']},
    ]);
    const message = {
      sourceType: 'message',
      sourceId: messageId,
      text: 'Abuse',
      createdAt: new Date('2030-01-01T00:00Z'),
    };
    expect(
      await database.selectFrom('reportEvidence').selectAll().orderBy('id').execute(),
    ).toMatchObject([
      {reportId: reports[1].id, sourceType: 'profile', sourceId: authorId, text: 'Axel'},
      {reportId: reports[1].id, ...message},
      {reportId: reports[1].id, sourceId: null, text: 'Removed since', photoMediaId: mediaId},
      {reportId: reports[2].id, sourceType: 'plan', sourceId: planId, text: 'Pitch'},
      {reportId: reports[3].id, ...message},
    ]);
  } finally {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
});
