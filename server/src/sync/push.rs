//! Applies a device's mutations to one owner's records.
//!
//! Everything that the batch needs is loaded first, each mutation is decided in memory, and the
//! changes are written together. The number of statements does not depend on the batch size.

use std::collections::HashMap;

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::conflict::{Resolution, merge_edits};
use super::mutation::{ParsedMutation, RecordMutation};
use super::queries;
use super::references::References;
use super::types::{PushResult, PushStatus, SyncRecord, VersionedRecord};
use super::writer::RecordWriter;
use crate::error::{ApiError, ApiResult};
use crate::exercises::types::Exercise;
use crate::media::queries::claim_media;
use crate::trainers::assignments::conflicts::report_lost_edits;
use crate::validation::reject_field;

pub struct MutationOutcome {
    /// An error if the mutation was rejected, in which case it changed nothing.
    status: ApiResult<PushStatus>,
    current: Option<VersionedRecord>,
}

/// Applies `mutations` in order, inside the caller's transaction. The caller has checked that the
/// user of `device_id` may write these records of `owner_id`.
pub async fn apply_mutations(
    connection: &mut PgConnection,
    owner_id: Uuid,
    device_id: Uuid,
    mutations: Vec<ParsedMutation>,
) -> ApiResult<Vec<MutationOutcome>> {
    let record_ids: Vec<_> = mutations.iter().map(get_record_id).collect();
    let mut batch = PushBatch::load(connection, owner_id, device_id, &mutations).await?;
    let statuses: Vec<_> = mutations
        .into_iter()
        .map(|parsed| match parsed {
            Ok(mutation) => batch.apply(mutation),
            Err(malformed) => Err(malformed.error),
        })
        .collect();
    let writer = batch.flush(connection).await?;
    if statuses
        .iter()
        .flatten()
        .any(|&status| status == PushStatus::Conflict)
    {
        report_lost_edits(connection, owner_id).await?;
    }

    let outcomes = statuses
        .into_iter()
        .zip(record_ids)
        .map(|(status, id)| MutationOutcome {
            status,
            current: id.and_then(|id| writer.get_versioned_record(id)),
        });
    Ok(outcomes.collect())
}

/// Like [`apply_mutations`] for one mutation, but returns a rejection as the error.
pub async fn apply_mutation(
    connection: &mut PgConnection,
    owner_id: Uuid,
    device_id: Uuid,
    mutation: RecordMutation,
) -> ApiResult<PushResult> {
    let mut outcomes = apply_mutations(connection, owner_id, device_id, vec![Ok(mutation)]).await?;
    let outcome = outcomes.pop().context("the mutation has no outcome")?;
    Ok(PushResult {
        status: outcome.status?,
        current: outcome.current,
        error: None,
    })
}

impl From<MutationOutcome> for PushResult {
    fn from(outcome: MutationOutcome) -> Self {
        let status = match outcome.status {
            Ok(status) => status,
            Err(ApiError::MissingReference(_)) => PushStatus::MissingReference,
            Err(_) => PushStatus::Invalid,
        };
        Self {
            status,
            current: outcome.current,
            error: outcome.status.err().map(Into::into),
        }
    }
}

fn get_record_id(parsed: &ParsedMutation) -> Option<Uuid> {
    match parsed {
        Ok(mutation) => Some(mutation.record.id()),
        Err(malformed) => malformed.id,
    }
}

struct PushBatch {
    device_id: Uuid,
    writer: RecordWriter,
    references: References,
    /// The id of the device's last accepted mutation, by record id.
    last_mutation_ids: HashMap<Uuid, i64>,
}

impl PushBatch {
    async fn load(
        connection: &mut PgConnection,
        owner_id: Uuid,
        device_id: Uuid,
        mutations: &[ParsedMutation],
    ) -> sqlx::Result<Self> {
        let record_ids: Vec<_> = mutations.iter().filter_map(get_record_id).collect();
        let records: Vec<_> = mutations
            .iter()
            .flatten()
            .map(|mutation| &mutation.record)
            .collect();
        let post_source_ids: Vec<_> = records
            .iter()
            .filter_map(|record| Some(record.as_post()?.ref_id))
            .collect();

        let mut writer = RecordWriter::lock(connection, owner_id).await?;
        writer
            .load_records(
                connection,
                &[record_ids.as_slice(), &post_source_ids].concat(),
            )
            .await?;
        let references = References::load(connection, owner_id, &records).await?;
        let own_ids: Vec<_> = record_ids
            .into_iter()
            .filter(|&id| writer.get_record(id).is_some())
            .collect();
        let last_mutation_ids =
            queries::fetch_last_mutation_ids(connection, device_id, &own_ids).await?;
        Ok(Self {
            device_id,
            writer,
            references,
            last_mutation_ids,
        })
    }

    fn apply(&mut self, mutation: RecordMutation) -> ApiResult<PushStatus> {
        let id = mutation.record.id();
        if self.writer.is_foreign_id(id) || self.references.is_catalogue_id(id) {
            return Err(ApiError::NotFound);
        }
        if self
            .last_mutation_ids
            .get(&id)
            .is_some_and(|&last_id| mutation.mutation_id <= last_id)
        {
            return Ok(PushStatus::Replayed);
        }

        let record = self.prepare_record(mutation.record)?;
        let status = self.write_record(&record, mutation.base_version.unwrap_or(0));
        self.references.register_record(&record, &self.writer);
        self.last_mutation_ids.insert(id, mutation.mutation_id);
        Ok(status)
    }

    /// Converts the device's record to the record that the server would store, or rejects it.
    fn prepare_record(&self, mut record: SyncRecord) -> ApiResult<SyncRecord> {
        let stored = self.writer.get_record(record.id());
        if stored.is_some_and(|stored| !stored.has_same_kind(&record)) {
            return Err(reject_field("id", "belongs to a record of another kind"));
        }
        record.set_server_fields(self.writer.owner_id(), stored);
        if record.is_deleted() {
            return Ok(prepare_deletion(record, stored));
        }

        record.normalize_and_validate()?;
        self.references.check_record(&record, &self.writer)?;
        if let SyncRecord::Session(session) = &mut record {
            session.recalculate_estimates(&self.references.measurement_types);
        }
        Ok(record)
    }

    fn write_record(&mut self, incoming: &SyncRecord, base_version: i64) -> PushStatus {
        let Some(stored) =
            self.writer
                .find_concurrent_edit(incoming.id(), self.device_id, base_version)
        else {
            self.writer
                .write_as_device(incoming.clone(), self.device_id, base_version);
            return PushStatus::Applied;
        };
        if stored.has_same_content(incoming) {
            return PushStatus::Applied;
        }

        let Resolution { winner, loser } = merge_edits(stored, incoming);
        if winner == *incoming {
            self.writer
                .write_as_device(winner, self.device_id, base_version);
        } else if winner != *stored {
            // Neither device has seen the merged record, so a further edit of either one conflicts
            // with it and cannot widen its visibility.
            self.writer.write_as_server(winner);
        }
        self.writer.add_conflict(loser);
        PushStatus::Conflict
    }

    async fn flush(mut self, connection: &mut PgConnection) -> ApiResult<RecordWriter> {
        claim_media(
            connection,
            self.writer.owner_id(),
            self.references.own_media_ids,
        )
        .await?;
        self.writer.flush(connection).await?;
        queries::store_last_mutation_ids(connection, self.device_id, self.last_mutation_ids)
            .await?;
        Ok(self.writer)
    }
}

/// A stored exercise is archived instead of deleted, because another device may hold unsent
/// sessions that use it.
fn prepare_deletion(record: SyncRecord, stored: Option<&SyncRecord>) -> SyncRecord {
    match stored {
        Some(SyncRecord::Exercise(exercise)) if !exercise.deleted => {
            SyncRecord::Exercise(Exercise {
                archived: true,
                updated_at: record.updated_at(),
                ..exercise.clone()
            })
        }
        _ => record.into_tombstone(),
    }
}
