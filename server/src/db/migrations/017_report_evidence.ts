import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table report_evidence (
      id integer generated always as identity,
      report_id uuid not null references reports on delete cascade,
      source_type text not null,
      source_id uuid,
      content_type text not null,
      text text,
      photo_media_id uuid,
      created_at timestamptz,
      primary key (report_id, id)
    );
    create unique index report_evidence_content_index on report_evidence
      (report_id, source_id, content_type, md5(text), photo_media_id) nulls not distinct;

    -- A reporter's open reports of one target are merged into the oldest.
    create temporary table merged_reports on commit drop as
      select id, case when resolved_at is not null or reporter_id is null then id else
        first_value(id) over (partition by target_id, reporter_id, resolved_at order by created_at, id)
      end as merged_id
      from reports;

    -- A stored snapshot has no message ids, so its messages are found by their content.
    insert into report_evidence
      (report_id, source_type, source_id, content_type, text, photo_media_id, created_at)
    select merged_id,
      case when content_type = 'message' then 'message'
        when target_type = 'user' then 'profile' else 'plan' end,
      case when content_type = 'message' and target_type = 'user' then messages.id else target_id end,
      content_type, entry.text, entry.photo_media_id, messages.sent_at
    from reports join merged_reports using (id)
    cross join rows from (
      jsonb_to_recordset(snapshot) as ("contentType" text, text text, "photoMediaId" uuid)
    ) with ordinality entry (content_type, text, photo_media_id, position)
    left join lateral (
      select id, sent_at from messages where id = target_id
      union all
      select id, sent_at from messages
      where target_type = 'user' and content_type = 'message' and sender_id = target_user_id
        and (messages.text, messages.photo_media_id) is not distinct from (entry.text, entry.photo_media_id)
        and (reporter_id is null or plan_id in (select plan_id from rsvps where user_id = reporter_id))
    ) messages on true
    order by reports.created_at, reports.id, position, messages.sent_at
    on conflict do nothing;

    alter table reports
      add reasons text[] not null default '{}',
      add mailed_at timestamptz,
      drop constraint reports_target_type_check,
      add check (target_type in ('user', 'plan', 'message', 'group'));
    update reports set reasons = merged.reasons
    from (
      select merged_id, array_agg(reason order by created_at) as reasons from (
        select merged_id, reason, min(created_at) as created_at
        from reports join merged_reports using (id) where reason <> '' group by merged_id, reason
      ) distinct_reasons group by merged_id
    ) merged
    where id = merged_id;
    update reports set media_ids = array(
      select distinct photo_media_id from report_evidence
      where report_id = reports.id and photo_media_id is not null
    );
    delete from reports where id in (select id from merged_reports where id <> merged_id);

    alter table reports drop reason, drop snapshot;
    create unique index reports_open_target_index on reports (target_id, reporter_id)
      where resolved_at is null;
    create index reports_mail_index on reports (mailed_at);
    create index users_moderator_index on users (id) where is_moderator;

    create table group_departures (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (group_id, user_id)
    );
    create index group_departures_user_index on group_departures (user_id);

    alter table moderation_log
      add report_id uuid references reports on delete set null,
      add removed_counts jsonb not null default '{}';
    create index moderation_log_report_index on moderation_log (report_id);
  `.execute(database);
}
