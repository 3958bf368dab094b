use actix_web::web::Bytes;
use lopdf::{Document, LoadOptions};

use super::types::ProcessedFile;
use crate::http::{ApiError, ApiResult};

pub const CONTENT_TYPE: &str = "application/pdf";
const SIGNATURE: &[u8] = b"%PDF-";
/// PDF readers accept the signature anywhere within this many leading bytes.
const SIGNATURE_SEARCH_BYTES: usize = 1024;
const MAX_DECOMPRESSED_STREAM_BYTES: usize = 32 * 1024 * 1024;

pub fn has_signature(content: &[u8]) -> bool {
    content
        .windows(SIGNATURE.len())
        .take(SIGNATURE_SEARCH_BYTES)
        .any(|window| window == SIGNATURE)
}

/// Checks that `content` is a PDF that opens without a password. The bytes are stored unchanged.
pub fn validate_pdf(content: Bytes) -> ApiResult<ProcessedFile> {
    let reject_file = |message| Err(ApiError::invalid_field("file", message));
    if !has_signature(&content) {
        return reject_file(
            "This file is not a PDF. Save or export your CV as a PDF and try again.",
        );
    }
    let options = LoadOptions {
        max_decompressed_size: Some(MAX_DECOMPRESSED_STREAM_BYTES),
        ..LoadOptions::default()
    };
    match Document::load_mem_with_options(&content, options) {
        Ok(document) if document.is_encrypted() => {
            reject_file("This PDF needs a password to open. Save a copy without one and try again.")
        }
        Ok(document) if document.page_iter().next().is_some() => Ok(ProcessedFile {
            content,
            content_type: CONTENT_TYPE,
            image: None,
        }),
        _ => reject_file("This PDF is damaged and cannot be opened. Export it again and retry."),
    }
}
