//! The only code that writes a user's records.

use std::collections::{BTreeSet, HashMap, HashSet};

use sqlx::PgConnection;
use uuid::Uuid;

use super::projection::project_records;
use super::queries::{self, NewConflict, StoredRecord};
use super::types::{SyncRecord, VersionedRecord};
use crate::error::ApiResult;
use crate::posts::types::Post;

/// Buffers changes to one owner's records within a transaction: [`lock`](Self::lock),
/// [`load_records`](Self::load_records), any number of writes, then [`flush`](Self::flush).
/// An existing record must be loaded before it is written.
pub struct RecordWriter {
    owner_id: Uuid,
    /// The owner's sync counter, including the buffered changes.
    version: i64,
    records: HashMap<Uuid, StoredRecord>,
    /// Requested ids that belong to another user.
    foreign_ids: HashSet<Uuid>,
    changed_ids: BTreeSet<Uuid>,
    /// The edited records that existed before, and so may have dependents.
    replaced_ids: Vec<Uuid>,
    conflicts: Vec<NewConflict>,
}

impl RecordWriter {
    /// Blocks other writers of the owner's records until the transaction ends.
    pub async fn lock(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<Self> {
        Ok(Self {
            owner_id,
            version: queries::lock_counter(connection, owner_id).await?,
            records: HashMap::new(),
            foreign_ids: HashSet::new(),
            changed_ids: BTreeSet::new(),
            replaced_ids: Vec::new(),
            conflicts: Vec::new(),
        })
    }

    pub fn owner_id(&self) -> Uuid {
        self.owner_id
    }

    /// Loads those of `ids` that exist and are not yet loaded.
    pub async fn load_records(
        &mut self,
        connection: &mut PgConnection,
        ids: &[Uuid],
    ) -> sqlx::Result<()> {
        let mut missing_ids = ids.to_vec();
        missing_ids.retain(|id| !self.records.contains_key(id));
        if missing_ids.is_empty() {
            return Ok(());
        }
        for (id, own_record) in
            queries::fetch_records(connection, self.owner_id, &missing_ids).await?
        {
            if let Some(stored) = own_record {
                self.records.insert(id, stored);
            } else {
                self.foreign_ids.insert(id);
            }
        }
        Ok(())
    }

    pub fn is_foreign_id(&self, id: Uuid) -> bool {
        self.foreign_ids.contains(&id)
    }

    pub fn get_record(&self, id: Uuid) -> Option<&SyncRecord> {
        self.records.get(&id).map(|stored| &stored.document)
    }

    /// Whether any writer changed the record's content after `base_version`.
    pub fn is_edited_after(&self, id: Uuid, base_version: i64) -> bool {
        self.records
            .get(&id)
            .is_some_and(|stored| stored.content_version > base_version)
    }

    pub fn get_versioned_record(&self, id: Uuid) -> Option<VersionedRecord> {
        self.records.get(&id).map(|stored| VersionedRecord {
            version: stored.version,
            record: stored.document.clone(),
        })
    }

    /// Returns the record if it includes an edit, made after `base_version`, of a writer other than
    /// `device_id`.
    pub fn find_concurrent_edit(
        &self,
        id: Uuid,
        device_id: Uuid,
        base_version: i64,
    ) -> Option<&SyncRecord> {
        let stored = self.records.get(&id)?;
        let is_concurrent = stored.get_other_writer_version(device_id) > base_version;
        is_concurrent.then_some(&stored.document)
    }

    pub fn write_as_device(&mut self, record: SyncRecord, device_id: Uuid, base_version: i64) {
        // `record` does not inherit an edit after `base_version`: that edit lost a conflict to it.
        let inherited_version = self.records.get(&record.id()).map_or(0, |stored| {
            stored.get_other_writer_version(device_id).min(base_version)
        });
        self.write_content(record, Some(device_id), inherited_version);
    }

    pub fn write_as_server(&mut self, record: SyncRecord) {
        self.write_content(record, None, 0);
    }

    /// Replaces a loaded record. Devices pull the change, but it conflicts with no edit.
    pub fn refresh_server_fields(&mut self, record: SyncRecord) {
        if let Some(stored) = self.records.get_mut(&record.id()) {
            self.version += 1;
            self.changed_ids.insert(stored.id);
            (stored.version, stored.document) = (self.version, record);
        }
    }

    pub fn add_conflict(&mut self, losing_copy: SyncRecord) {
        self.version += 1;
        self.conflicts.push(NewConflict {
            version: self.version,
            media_ids: losing_copy.list_media_ids(),
            document: losing_copy,
        });
    }

    /// Stores the buffered changes, and updates the projections and posts that derive from them.
    pub async fn flush(&mut self, connection: &mut PgConnection) -> ApiResult<()> {
        if self.changed_ids.is_empty() && self.conflicts.is_empty() {
            return Ok(());
        }
        let affected_ids = self.load_affected_records(connection).await?;
        for &id in &affected_ids {
            self.reconcile_post_with_source(id);
        }

        let changed_records: Vec<_> = self
            .changed_ids
            .iter()
            .filter_map(|id| self.records.get(id))
            .collect();
        queries::store_changes(
            connection,
            self.owner_id,
            self.version,
            &changed_records,
            &self.conflicts,
        )
        .await?;
        project_records(connection, self, &affected_ids).await?;

        self.changed_ids.clear();
        self.replaced_ids.clear();
        self.conflicts.clear();
        Ok(())
    }

    fn write_content(
        &mut self,
        document: SyncRecord,
        writer_device_id: Option<Uuid>,
        inherited_version: i64,
    ) {
        self.version += 1;
        let id = document.id();
        let stored = StoredRecord {
            id,
            version: self.version,
            content_version: self.version,
            writer_device_id,
            inherited_version,
            document,
        };
        self.changed_ids.insert(id);
        if self.records.insert(id, stored).is_some() {
            self.replaced_ids.push(id);
        }
    }

    /// Returns the ids of the changed records and their dependents. Loads those, and the source of
    /// each post among them.
    async fn load_affected_records(
        &mut self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<BTreeSet<Uuid>> {
        let dependent_ids =
            queries::list_dependent_ids(connection, self.owner_id, &self.replaced_ids).await?;
        self.load_records(connection, &dependent_ids).await?;
        let mut affected_ids = self.changed_ids.clone();
        affected_ids.extend(dependent_ids);

        let source_ids: Vec<_> = affected_ids
            .iter()
            .filter_map(|&id| Some(self.get_record(id)?.as_post()?.ref_id))
            .collect();
        self.load_records(connection, &source_ids).await?;
        Ok(affected_ids)
    }

    /// A workout post takes its workout's visibility. Unsharing a body entry deletes its posts, so
    /// that sharing it again with fewer parts does not bring back an earlier post.
    fn reconcile_post_with_source(&mut self, id: Uuid) {
        let Some(post) = self
            .get_record(id)
            .and_then(SyncRecord::as_post)
            .filter(|post| !post.deleted)
        else {
            return;
        };
        match self.get_record(post.ref_id) {
            Some(SyncRecord::Workout(workout)) if workout.visibility != post.visibility => {
                self.refresh_server_fields(SyncRecord::Post(Post {
                    visibility: workout.visibility,
                    ..post.clone()
                }));
            }
            Some(SyncRecord::BodyEntry(entry))
                if !entry.shared && self.replaced_ids.contains(&entry.id) =>
            {
                self.write_as_server(SyncRecord::Post(post.clone()).into_tombstone());
            }
            _ => {}
        }
    }
}
