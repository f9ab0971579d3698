//! Checks an uploaded file against the limits, and removes its metadata in place.

mod boxes;
mod image;
mod track;
mod video;

use std::io;
use std::path::PathBuf;

use tokio::task::spawn_blocking;

use super::types::{MediaFailureReason, MediaKind};

pub struct SanitizedFile {
    /// Derived from the content, not from the upload's declaration.
    pub content_type: &'static str,
    pub duration_sec: Option<i32>,
}

pub enum ProcessingError {
    /// A property of the file, which a retry of the job would not change.
    Rejected(MediaFailureReason),
    Internal(anyhow::Error),
}

type ProcessingResult<T> = Result<T, ProcessingError>;

const UNSUPPORTED_FORMAT: ProcessingError =
    ProcessingError::Rejected(MediaFailureReason::UnsupportedFormat);

pub async fn sanitize_file(path: PathBuf, kind: MediaKind) -> ProcessingResult<SanitizedFile> {
    let byte_count = tokio::fs::metadata(&path).await?.len();
    if byte_count > u64::from(*kind.byte_count_range().end()) {
        return Err(MediaFailureReason::FileTooLarge.into());
    }
    let task = spawn_blocking(move || match kind {
        MediaKind::Image => image::sanitize_image(&path),
        MediaKind::Video => video::sanitize_video(&path),
    });
    match task.await {
        Ok(result) => result,
        // A file that makes a parser panic would otherwise be retried without end.
        Err(error) if error.is_panic() => Err(UNSUPPORTED_FORMAT),
        Err(error) => Err(ProcessingError::Internal(error.into())),
    }
}

impl From<MediaFailureReason> for ProcessingError {
    fn from(reason: MediaFailureReason) -> Self {
        Self::Rejected(reason)
    }
}

impl From<anyhow::Error> for ProcessingError {
    fn from(error: anyhow::Error) -> Self {
        Self::Internal(error)
    }
}

impl From<io::Error> for ProcessingError {
    fn from(error: io::Error) -> Self {
        Self::Internal(error.into())
    }
}
