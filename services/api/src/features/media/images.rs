use std::io::Cursor;

use actix_web::web::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, codecs::jpeg::JpegEncoder,
    imageops::FilterType, metadata::Orientation,
};
use parking_lot::Mutex;

use super::types::{ImageDetails, MediaPurpose, ProcessedFile};
use crate::http::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: u64 = 40_000_000;
/// Above this, a filtered resize would need hundreds of MiB for its floating-point buffer.
const LARGE_PIXEL_COUNT: u64 = 13_000_000;
const MAX_WIDTH: u32 = 1600;
/// Height as a multiple of the width limit. It bounds the memory that resizing needs.
const MAX_HEIGHT_RATIO: u32 = 4;
const THUMBNAIL_WIDTH: u32 = 720;
const AVATAR_THUMBNAIL_WIDTH: u32 = 216;
const JPEG_QUALITY: u8 = 82;
const THUMBNAIL_JPEG_QUALITY: u8 = 70;
const BLURHASH_SOURCE_SIZE: u32 = 32;

/// A large image takes up to 320 MB once decoded, so only one is in memory at a time.
static LARGE_IMAGE_LOCK: Mutex<()> = Mutex::new(());

/// Applies the EXIF orientation, limits the size and re-encodes the image, which drops all metadata.
pub fn process_image(content: &[u8], purpose: MediaPurpose) -> ApiResult<ProcessedFile> {
    let image = limit_size(decode_oriented_image(content)?, MAX_WIDTH);
    let thumbnail_width = match purpose {
        MediaPurpose::Avatar => AVATAR_THUMBNAIL_WIDTH,
        _ => THUMBNAIL_WIDTH,
    };
    let thumbnail = limit_size(image.clone(), thumbnail_width);
    let format = if has_transparency(&image) {
        ImageFormat::Png
    } else {
        ImageFormat::Jpeg
    };

    Ok(ProcessedFile {
        content: encode_image(&image, format, JPEG_QUALITY)?,
        content_type: format.to_mime_type(),
        image: Some(ImageDetails {
            width: image.width() as i32,
            height: image.height() as i32,
            blurhash: calculate_blurhash(&thumbnail)?,
            thumbnail: encode_image(&thumbnail, format, THUMBNAIL_JPEG_QUALITY)?,
        }),
    })
}

fn decode_oriented_image(content: &[u8]) -> ApiResult<DynamicImage> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) =
        image::guess_format(content)
    else {
        return Err(ApiError::invalid_field(
            "file",
            "This file is not a JPEG, PNG or WebP image.",
        ));
    };
    let mut decoder = ImageReader::with_format(Cursor::new(content), format)
        .into_decoder()
        .map_err(convert_decode_error)?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_PIXEL_COUNT {
        return Err(create_pixel_limit_error());
    }

    let orientation = decoder.orientation().map_err(convert_decode_error)?;
    let large_image_guard = (pixel_count > LARGE_PIXEL_COUNT).then(|| LARGE_IMAGE_LOCK.lock());
    let mut image =
        image::load_from_memory_with_format(content, format).map_err(convert_decode_error)?;
    if large_image_guard.is_some() {
        image = shrink_large_image(&image, orientation);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

/// Averages pixels, which needs no buffer, down to the size limit that applies after `orientation`.
fn shrink_large_image(image: &DynamicImage, orientation: Orientation) -> DynamicImage {
    let max_height = MAX_WIDTH * MAX_HEIGHT_RATIO;
    match orientation {
        Orientation::Rotate90
        | Orientation::Rotate270
        | Orientation::Rotate90FlipH
        | Orientation::Rotate270FlipH => image.thumbnail(max_height, MAX_WIDTH),
        _ => image.thumbnail(MAX_WIDTH, max_height),
    }
}

fn create_pixel_limit_error() -> ApiError {
    ApiError::invalid_field(
        "file",
        "This image is larger than the limit of 40 megapixels.",
    )
}

fn convert_decode_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => create_pixel_limit_error(),
        _ => ApiError::invalid_field("file", "This image is damaged and cannot be opened."),
    }
}

fn limit_size(image: DynamicImage, max_width: u32) -> DynamicImage {
    let max_height = max_width * MAX_HEIGHT_RATIO;
    if image.width() <= max_width && image.height() <= max_height {
        return image;
    }
    image.resize(max_width, max_height, FilterType::CatmullRom)
}

fn has_transparency(image: &DynamicImage) -> bool {
    image.has_alpha() && image.to_rgba8().pixels().any(|pixel| pixel[3] < u8::MAX)
}

fn encode_image(
    image: &DynamicImage,
    format: ImageFormat,
    jpeg_quality: u8,
) -> anyhow::Result<Bytes> {
    let mut output = Cursor::new(Vec::new());
    match format {
        ImageFormat::Jpeg => image
            .to_rgb8()
            .write_with_encoder(JpegEncoder::new_with_quality(&mut output, jpeg_quality))?,
        _ => image.to_rgba8().write_to(&mut output, format)?,
    }
    Ok(output.into_inner().into())
}

fn calculate_blurhash(image: &DynamicImage) -> anyhow::Result<String> {
    let source = image
        .resize_exact(
            BLURHASH_SOURCE_SIZE,
            BLURHASH_SOURCE_SIZE,
            FilterType::Triangle,
        )
        .into_rgba8();
    Ok(blurhash::encode(
        4,
        3,
        source.width(),
        source.height(),
        &source,
    )?)
}
