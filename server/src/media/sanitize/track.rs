//! One track of an MP4 or QuickTime file.

use std::ops::Range;

use mp4_atom::{Atom, Co64, Mdhd, Stco, Stsc, Stsz, StszSamples, Stts};

use super::boxes::FileBox;
use super::{ProcessingResult, UNSUPPORTED_FORMAT};

/// The offset of the handler type in the body of `hdlr`. The box is not decoded, because the
/// encoding of its name differs between MP4 and QuickTime.
const HANDLER_TYPE_OFFSET: u64 = 8;

pub struct Track<'a> {
    handler_type: [u8; 4],
    trak: FileBox<'a>,
    mdia: FileBox<'a>,
    minf: FileBox<'a>,
    stbl: FileBox<'a>,
}

impl<'a> Track<'a> {
    pub fn from_box(trak: FileBox<'a>) -> ProcessingResult<Self> {
        let mdia = trak.require_child(b"mdia")?;
        let minf = mdia.require_child(b"minf")?;
        Ok(Self {
            handler_type: mdia
                .require_child(b"hdlr")?
                .read_code(HANDLER_TYPE_OFFSET)?,
            stbl: minf.require_child(b"stbl")?,
            trak,
            mdia,
            minf,
        })
    }

    pub fn is_video(&self) -> bool {
        &self.handler_type == b"vide"
    }

    pub fn is_audio(&self) -> bool {
        &self.handler_type == b"soun"
    }

    /// Sums the durations of the samples, since a header can understate the total.
    pub fn measure_duration_sec(&self) -> ProcessingResult<f64> {
        let timescale = self.mdia.decode_child::<Mdhd>()?.timescale;
        let entries = self.stbl.decode_child::<Stts>()?.entries;
        let duration: f64 = entries
            .iter()
            .map(|entry| f64::from(entry.sample_count) * f64::from(entry.sample_delta))
            .sum();
        Ok(duration / f64::from(timescale))
    }

    /// Erases the boxes that playback does not need.
    pub fn erase_metadata_boxes(&self) -> ProcessingResult<()> {
        self.trak
            .retain_children(&[b"tkhd", b"tapt", b"edts", b"mdia"])?;
        self.mdia.retain_children(&[b"mdhd", b"hdlr", b"minf"])?;
        self.minf
            .retain_children(&[b"vmhd", b"smhd", b"hdlr", b"dinf", b"stbl"])
    }

    /// The track's samples remain in `mdat`.
    pub fn erase_all_boxes(&self) -> ProcessingResult<()> {
        Ok(self.trak.erase()?)
    }

    /// Returns the file range of each run of the track's samples.
    pub fn list_chunk_ranges(&self) -> ProcessingResult<Vec<Range<u64>>> {
        let sample_sizes = self.stbl.decode_child::<Stsz>()?.samples;
        let entries = self.stbl.decode_child::<Stsc>()?.entries;
        let mut entries = entries.iter().peekable();

        let mut ranges = Vec::new();
        let mut samples_per_chunk = 0;
        let mut sample_index = 0;
        for (chunk_number, offset) in (1..).zip(self.list_chunk_offsets()?) {
            if let Some(entry) = entries.next_if(|entry| entry.first_chunk == chunk_number) {
                samples_per_chunk = entry.samples_per_chunk as usize;
            }
            let sample_indexes = sample_index..sample_index + samples_per_chunk;
            let byte_count = sum_sample_sizes(&sample_sizes, sample_indexes)?;
            ranges.push(offset..offset.saturating_add(byte_count));
            sample_index += samples_per_chunk;
        }
        Ok(ranges)
    }

    fn list_chunk_offsets(&self) -> ProcessingResult<Vec<u64>> {
        if self.stbl.has_child(Co64::KIND)? {
            return Ok(self.stbl.decode_child::<Co64>()?.entries);
        }
        let offsets = self.stbl.decode_child::<Stco>()?.entries;
        Ok(offsets.into_iter().map(u64::from).collect())
    }
}

fn sum_sample_sizes(samples: &StszSamples, indexes: Range<usize>) -> ProcessingResult<u64> {
    match samples {
        StszSamples::Identical { size, .. } => Ok(u64::from(*size) * indexes.len() as u64),
        StszSamples::Different { sizes } => {
            let chunk_sizes = sizes.get(indexes).ok_or(UNSUPPORTED_FORMAT)?;
            Ok(chunk_sizes.iter().copied().map(u64::from).sum())
        }
    }
}
