-- Triggers publish every live event, so no writer can omit one and a request needs no extra
-- statement. PostgreSQL delivers a notification at commit, and merges the identical notifications
-- of one transaction. The payloads are the types of src/events/types.rs.

create function publish_user_event(recipient_id uuid, event jsonb) returns void language sql as $$
    select pg_notify(
        'user_events', jsonb_build_object('recipientId', recipient_id, 'event', event)::text
    )
$$;

-- message is a PushMessage of the API.
create function publish_push_message(recipient_id uuid, message jsonb) returns void
language sql as $$
    select publish_user_event(recipient_id, jsonb_build_object('push', message))
$$;

create function publish_records_changed() returns trigger language plpgsql as $$
begin
    perform publish_push_message(
        new.owner_id, jsonb_build_object('type', 'records_changed', 'cursor', new.version)
    );
    return null;
end
$$;

create trigger sync_counters_publish_change after update on sync_counters
    for each row when (new.version <> old.version) execute function publish_records_changed();

create function publish_activity_changed() returns trigger language plpgsql as $$
begin
    perform publish_push_message(
        coalesce(new.recipient_id, old.recipient_id), '{"type": "activity_changed"}'
    );
    return null;
end
$$;

create trigger activities_publish_change after insert or update or delete on activities
    for each row execute function publish_activity_changed();

create function publish_client_log_changed(link trainer_links) returns void language sql as $$
    select publish_push_message(
        link.trainer_id,
        jsonb_build_object('type', 'client_log_changed', 'clientId', link.client_id)
    )
$$;

create function publish_log_entry_change() returns trigger language plpgsql as $$
begin
    perform publish_client_log_changed(link) from trainer_links link
    where state = 'active' and client_id = coalesce(new.user_id, old.user_id);
    return null;
end
$$;

create trigger sessions_publish_change after insert or update or delete on sessions
    for each row execute function publish_log_entry_change();
create trigger body_entries_publish_change after insert or update or delete on body_entries
    for each row execute function publish_log_entry_change();

create function publish_assigned_workout_change() returns trigger language plpgsql as $$
declare
    workout workouts := coalesce(new, old);
begin
    perform publish_client_log_changed(link) from trainer_links link
    where state = 'active' and client_id = workout.owner_id and trainer_id = workout.assigned_by_id;
    return null;
end
$$;

create trigger workouts_publish_change after insert or update or delete on workouts
    for each row execute function publish_assigned_workout_change();

create function publish_trainer_link_changed() returns trigger language plpgsql as $$
declare
    link trainer_links := coalesce(new, old);
    message jsonb := jsonb_build_object(
        'type', 'trainer_link_changed', 'trainerId', link.trainer_id, 'clientId', link.client_id
    );
begin
    if link.client_id is not null then
        perform publish_push_message(link.trainer_id, message);
        perform publish_push_message(link.client_id, message);
    end if;
    return null;
end
$$;

create trigger trainer_links_publish_change after insert or update or delete on trainer_links
    for each row execute function publish_trainer_link_changed();

create function publish_token_revocation() returns trigger language plpgsql as $$
begin
    perform publish_user_event(old.user_id, '"access_changed"');
    return null;
end
$$;

create trigger access_tokens_publish_revocation after delete on access_tokens
    for each row when (old.user_id is not null) execute function publish_token_revocation();

create function publish_account_revocation() returns trigger language plpgsql as $$
begin
    perform publish_user_event(old.id, '"access_changed"');
    return null;
end
$$;

create trigger users_publish_revocation after update of suspended_at, deleted_at or delete on users
    for each row execute function publish_account_revocation();
