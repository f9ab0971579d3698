//! Reduces an MP4 or QuickTime file to its video and audio. Cameras store coordinates in `udta`,
//! `meta` and `uuid` boxes, and in the samples of timed metadata and subtitle tracks. Only box
//! headers and sample tables are read into memory.

use std::fs::File;
use std::path::Path;

use itertools::Itertools;
use mp4_atom::Mvhd;

use super::boxes::{FileBox, write_zeros};
use super::track::Track;
use super::{ProcessingResult, SanitizedFile, UNSUPPORTED_FORMAT};
use crate::limits::VIDEO_DURATION_SEC;
use crate::media::types::MediaFailureReason;

pub fn sanitize_video(path: &Path) -> ProcessingResult<SanitizedFile> {
    let file = File::options().read(true).write(true).open(path)?;
    let root = FileBox::from_file(&file)?;
    let content_type = match &root.require_child(b"ftyp")?.read_code(0)? {
        b"qt  " => "video/quicktime",
        _ => "video/mp4",
    };
    let moov = root.require_child(b"moov")?;
    // The samples of a fragmented file are not described in `moov`.
    if moov.has_child(b"mvex")? {
        return Err(MediaFailureReason::UnknownDuration.into());
    }
    let traks = moov.list_children_of_kind(b"trak")?.into_iter();
    let tracks: Vec<_> = traks.map(Track::from_box).try_collect()?;
    let (playable_tracks, metadata_tracks): (Vec<_>, Vec<_>) = tracks
        .into_iter()
        .partition(|track| track.is_video() || track.is_audio());
    if !playable_tracks.iter().any(Track::is_video) || !root.has_child(b"mdat")? {
        return Err(UNSUPPORTED_FORMAT);
    }
    let duration_sec = require_allowed_duration(&moov, &playable_tracks)?;

    erase_tracks(&file, &metadata_tracks)?;
    for track in &playable_tracks {
        track.erase_metadata_boxes()?;
    }
    moov.retain_children(&[b"mvhd", b"trak"])?;
    root.retain_children(&[b"ftyp", b"moov", b"mdat"])?;
    Ok(SanitizedFile {
        content_type,
        duration_sec: Some(duration_sec),
    })
}

/// Rounds to the nearest second, because a camera that stops at the limit adds a few frames.
fn require_allowed_duration(moov: &FileBox, tracks: &[Track]) -> ProcessingResult<i32> {
    let header = moov.decode_child::<Mvhd>()?;
    let mut duration_sec = header.duration as f64 / f64::from(header.timescale);
    for track in tracks {
        duration_sec = duration_sec.max(track.measure_duration_sec()?);
    }
    if !duration_sec.is_finite() || duration_sec == 0.0 {
        return Err(MediaFailureReason::UnknownDuration.into());
    }
    if duration_sec.round() > f64::from(*VIDEO_DURATION_SEC.end()) {
        return Err(MediaFailureReason::VideoTooLong.into());
    }
    Ok(duration_sec.round() as i32)
}

fn erase_tracks(file: &File, tracks: &[Track]) -> ProcessingResult<()> {
    let file_size = file.metadata()?.len();
    let mut erased_byte_count: u64 = 0;
    for track in tracks {
        for range in track.list_chunk_ranges()? {
            // The total bounds the work for a file whose chunks overlap.
            erased_byte_count = erased_byte_count.saturating_add(range.end - range.start);
            if range.end > file_size || erased_byte_count > file_size {
                return Err(UNSUPPORTED_FORMAT);
            }
            write_zeros(file, range)?;
        }
        track.erase_all_boxes()?;
    }
    Ok(())
}
