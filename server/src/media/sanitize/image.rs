//! Re-encodes an image from its pixels. That drops EXIF, XMP, comments, embedded previews and data
//! after the image's end without a rule for each.

use std::fs;
use std::io::Cursor;
use std::path::Path;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::{
    DynamicImage, ImageDecoder, ImageEncoder, ImageError, ImageFormat, ImageReader, Limits,
};

use super::{ProcessingError, ProcessingResult, SanitizedFile, UNSUPPORTED_FORMAT};
use crate::limits::MAX_IMAGE_SIDE_PIXELS;
use crate::media::types::MediaFailureReason;

const JPEG_QUALITY: u8 = 85;
/// Bounds what the decoder allocates besides the pixels. With the default, the compressed colour
/// profile of a 1 MB PNG can expand to 512 MB.
const MAX_METADATA_BYTES: u64 = 4 * 1024 * 1024;

struct DecodedImage {
    pixels: DynamicImage,
    icc_profile: Option<Vec<u8>>,
}

pub fn sanitize_image(path: &Path) -> ProcessingResult<SanitizedFile> {
    let input = fs::read(path)?;
    let format = image::guess_format(&input)?;
    let image = decode_image(input, format)?;

    let mut output = Vec::new();
    match format {
        ImageFormat::Jpeg => {
            encode_image(
                image,
                JpegEncoder::new_with_quality(&mut output, JPEG_QUALITY),
            )?;
        }
        ImageFormat::Png => encode_image(image, PngEncoder::new(&mut output))?,
        _ => return Err(UNSUPPORTED_FORMAT),
    }
    fs::write(path, output)?;
    Ok(SanitizedFile {
        content_type: format.to_mime_type(),
        duration_sec: None,
    })
}

/// Applies the EXIF orientation to the pixels, because the output has no EXIF.
fn decode_image(input: Vec<u8>, format: ImageFormat) -> ProcessingResult<DecodedImage> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_METADATA_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(input), format);
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if width.max(height) > MAX_IMAGE_SIDE_PIXELS {
        return Err(MediaFailureReason::DimensionsTooLarge.into());
    }
    let icc_profile = decoder.icc_profile()?;
    let orientation = decoder.orientation()?;
    let mut pixels = DynamicImage::from_decoder(decoder)?;
    pixels.apply_orientation(orientation);
    Ok(DecodedImage {
        pixels,
        icc_profile,
    })
}

fn encode_image(image: DecodedImage, mut encoder: impl ImageEncoder) -> ProcessingResult<()> {
    if let Some(icc_profile) = image.icc_profile {
        encoder
            .set_icc_profile(icc_profile)
            .context("the encoder does not support ICC profiles")?;
    }
    Ok(image.pixels.write_with_encoder(encoder)?)
}

/// The codecs read and write memory only, so each of their errors is caused by the content.
impl From<ImageError> for ProcessingError {
    fn from(error: ImageError) -> Self {
        tracing::info!("rejected an image: {error}");
        UNSUPPORTED_FORMAT
    }
}
