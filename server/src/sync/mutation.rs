//! Parsing of the mutations of a push, one at a time.

use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;
use uuid::Uuid;

use super::types::{Mutation, SyncRecord};
use crate::error::{ApiError, ApiResult};
use crate::validation::reject_json;

/// A [`Mutation`] with a parsed record.
pub struct RecordMutation {
    pub mutation_id: i64,
    pub base_version: Option<i64>,
    pub record: SyncRecord,
}

pub struct MalformedRecord {
    /// `None` if the id is malformed too.
    pub id: Option<Uuid>,
    pub error: ApiError,
}

pub type ParsedMutation = Result<RecordMutation, MalformedRecord>;

/// Deserializing [`SyncRecord`] directly would lose the path of an error when `data` precedes
/// `kind`.
#[derive(Deserialize)]
struct RawRecord<'a> {
    kind: RecordKind,
    #[serde(borrow)]
    data: &'a RawValue,
}

#[derive(Deserialize)]
#[serde(rename_all = "snake_case")]
enum RecordKind {
    Exercise,
    Workout,
    Session,
    BodyEntry,
    Post,
}

pub fn parse_mutation(mutation: &Mutation) -> ParsedMutation {
    let record = parse_record(&mutation.record).map_err(|error| MalformedRecord {
        id: find_record_id(&mutation.record),
        error,
    })?;
    Ok(RecordMutation {
        mutation_id: mutation.mutation_id,
        base_version: mutation.base_version,
        record,
    })
}

fn parse_record(json: &RawValue) -> ApiResult<SyncRecord> {
    let RawRecord { kind, data } = parse_json(json)?;
    match kind {
        RecordKind::Exercise => parse_json(data).map(SyncRecord::Exercise),
        RecordKind::Workout => parse_json(data).map(SyncRecord::Workout),
        RecordKind::Session => parse_json(data).map(SyncRecord::Session),
        RecordKind::BodyEntry => parse_json(data).map(SyncRecord::BodyEntry),
        RecordKind::Post => parse_json(data).map(SyncRecord::Post),
    }
}

fn parse_json<'a, T: Deserialize<'a>>(json: &'a RawValue) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_str(json.get());
    serde_path_to_error::deserialize(&mut deserializer).map_err(|error| reject_json(&error))
}

fn find_record_id(json: &RawValue) -> Option<Uuid> {
    let record: Value = serde_json::from_str(json.get()).ok()?;
    record.pointer("/data/id")?.as_str()?.parse().ok()
}
