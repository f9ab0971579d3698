//! Images and videos: ownership, upload, processing, URLs and deletion.

pub mod cleanup;
pub mod processing;
pub mod queries;
pub mod routes;
mod sanitize;
pub mod types;
pub mod url;
