//! Offline sync of a user's own records.
//!
//! Each record is one JSON document in `sync_records`, and every write goes through
//! [`writer::RecordWriter`]. [`push::apply_mutations`] adds what an edit from a device needs:
//! validation, replay detection and conflict resolution.

mod conflict;
pub mod mutation;
mod projection;
mod pull;
pub mod push;
mod queries;
pub mod record;
mod references;
pub mod routes;
pub mod types;
pub mod writer;
