//! What other users did that concerns the viewer.

pub mod queries;
pub mod routes;
pub mod types;
