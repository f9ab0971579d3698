//! Checks that a pushed record refers only to rows that its owner may use.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::SyncRecord;
use super::writer::RecordWriter;
use crate::error::{ApiError, ApiResult};
use crate::exercises::queries::list_exercises;
use crate::exercises::types::MeasurementType;
use crate::media::queries::{find_foreign_media_ids, find_video_ids, reject_foreign_media};
use crate::posts::types::{Post, PostType};
use crate::validation::reject_field;

/// The exercises and media that a batch of records names, loaded once for the batch.
pub struct References {
    /// The catalogue exercises and the owner's custom exercises.
    pub measurement_types: HashMap<Uuid, MeasurementType>,
    /// The media of accepted records that is new or already the owner's.
    pub own_media_ids: HashSet<Uuid>,
    foreign_media_ids: HashSet<Uuid>,
    video_ids: HashSet<Uuid>,
    catalogue_ids: HashSet<Uuid>,
}

impl References {
    pub async fn load(
        connection: &mut PgConnection,
        owner_id: Uuid,
        records: &[&SyncRecord],
    ) -> sqlx::Result<Self> {
        let exercise_ids: Vec<_> = records
            .iter()
            .flat_map(|record| record.data().list_exercise_ids())
            .chain(records.iter().map(|record| record.id()))
            .unique()
            .collect();
        let media_ids: Vec<_> = records
            .iter()
            .flat_map(|record| record.list_media_ids())
            .collect();
        let exercises = list_exercises(&mut *connection, owner_id, &exercise_ids).await?;
        let foreign_media_ids = find_foreign_media_ids(connection, owner_id, &media_ids).await?;
        let video_ids = find_video_ids(connection, &media_ids).await?;

        Ok(Self {
            measurement_types: exercises
                .iter()
                .map(|exercise| (exercise.id, exercise.measurement_type))
                .collect(),
            own_media_ids: HashSet::new(),
            foreign_media_ids,
            video_ids,
            catalogue_ids: exercises
                .iter()
                .filter(|exercise| !exercise.is_custom)
                .map(|exercise| exercise.id)
                .collect(),
        })
    }

    pub fn is_catalogue_id(&self, id: Uuid) -> bool {
        self.catalogue_ids.contains(&id)
    }

    pub fn check_record(&self, record: &SyncRecord, writer: &RecordWriter) -> ApiResult<()> {
        self.check_media(record, writer)?;
        self.check_single_video(record)?;
        if let SyncRecord::Post(post) = record {
            check_post_source(post, writer)?;
        }
        let exercise_ids = record.data().list_exercise_ids();
        match exercise_ids
            .into_iter()
            .find(|id| !self.measurement_types.contains_key(id))
        {
            Some(missing_id) => Err(ApiError::MissingReference(missing_id)),
            None => Ok(()),
        }
    }

    /// Call after `record` is accepted, so that later records of the batch can refer to it.
    pub fn register_record(&mut self, record: &SyncRecord, writer: &RecordWriter) {
        let media_ids = record.list_media_ids().into_iter();
        self.own_media_ids
            .extend(media_ids.filter(|id| !self.foreign_media_ids.contains(id)));
        if let Some(SyncRecord::Exercise(exercise)) = writer.get_record(record.id())
            && !exercise.deleted
        {
            self.measurement_types
                .insert(exercise.id, exercise.measurement_type);
        }
    }

    fn check_single_video(&self, record: &SyncRecord) -> ApiResult<()> {
        let media_ids = record.list_media_ids();
        if media_ids.len() > 1 && media_ids.iter().any(|id| self.video_ids.contains(id)) {
            return Err(reject_field(
                "mediaIds",
                format!(
                    "must have 1 item if it names a video, got {}",
                    media_ids.len()
                ),
            ));
        }
        Ok(())
    }

    /// A copied exercise may keep its source's media, but no record may add another user's.
    fn check_media(&self, record: &SyncRecord, writer: &RecordWriter) -> ApiResult<()> {
        let stored_ids = writer
            .get_record(record.id())
            .map(SyncRecord::list_media_ids)
            .unwrap_or_default();
        for (field, id) in record.data().list_media_references() {
            if self.foreign_media_ids.contains(&id) && !stored_ids.contains(&id) {
                return Err(reject_foreign_media(field, id));
            }
        }
        Ok(())
    }
}

fn check_post_source(post: &Post, writer: &RecordWriter) -> ApiResult<()> {
    if let Some(SyncRecord::Post(stored)) = writer.get_record(post.id)
        && !stored.deleted
        && stored.ref_id != post.ref_id
    {
        return Err(reject_field(
            "refId",
            format!("must remain {}, got {}", stored.ref_id, post.ref_id),
        ));
    }
    match (post.post_type, writer.get_record(post.ref_id)) {
        (PostType::Workout, Some(SyncRecord::Workout(_)))
        | (PostType::Session, Some(SyncRecord::Session(_)))
        | (PostType::Timeline, Some(SyncRecord::BodyEntry(_)))
        | (PostType::Graph, Some(SyncRecord::Exercise(_)) | None) => Ok(()),
        (_, None) => Err(ApiError::MissingReference(post.ref_id)),
        (_, Some(_)) => Err(reject_field(
            "refId",
            "must name a record of the kind that type requires",
        )),
    }
}
