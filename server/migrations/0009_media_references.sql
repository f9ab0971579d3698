-- Every use of a media id. The cleanup job deletes media that has been absent from here for 30 days.
create view media_references (media_id) as
    select avatar_media_id from users where avatar_media_id is not null
    union all
    select unnest(media_ids) from exercises
    union all
    select photo_media_id from body_entries where photo_media_id is not null
    union all
    select media_id from posts where media_id is not null
    union all
    select unnest(media_ids) from sync_conflicts where not resolved
    union all
    select unnest(media_ids) from reports where resolved_at is null;
