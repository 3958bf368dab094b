use std::time::Duration;

use anyhow::{Result, ensure};
use reqwest::{Client, Error, Response, StatusCode, header};
use url::Url;

use super::types::CacheValidators;

const MAX_FEED_BYTES: usize = 10 * 1024 * 1024;
const FEED_TIMEOUT: Duration = Duration::from_secs(20);
const USER_AGENT: &str = concat!("Crewgrid/", env!("CARGO_PKG_VERSION"));

pub struct FeedResponse {
    /// The address after redirects, against which relative links resolve.
    pub url: Url,
    pub validators: CacheValidators,
    pub body: Vec<u8>,
}

pub fn create_http_client() -> Result<Client> {
    Ok(Client::builder()
        .user_agent(USER_AGENT)
        .timeout(FEED_TIMEOUT)
        .build()?)
}

/// Returns `None` if the feed has not changed. Errors omit the URL, which can hold a credential.
pub async fn fetch_feed(
    client: &Client,
    feed_url: &Url,
    validators: CacheValidators,
) -> Result<Option<FeedResponse>> {
    let mut request = client.get(feed_url.clone());
    if let Some(etag) = validators.etag {
        request = request.header(header::IF_NONE_MATCH, etag);
    }
    if let Some(last_modified) = validators.last_modified {
        request = request.header(header::IF_MODIFIED_SINCE, last_modified);
    }
    let mut response = request
        .send()
        .await
        .and_then(Response::error_for_status)
        .map_err(Error::without_url)?;
    if response.status() == StatusCode::NOT_MODIFIED {
        return Ok(None);
    }

    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await.map_err(Error::without_url)? {
        body.extend_from_slice(&chunk);
        ensure!(
            body.len() <= MAX_FEED_BYTES,
            "the feed exceeds {MAX_FEED_BYTES} bytes"
        );
    }
    let get_header = |name| Some(response.headers().get(name)?.to_str().ok()?.to_owned());
    let validators = CacheValidators {
        etag: get_header(header::ETAG),
        last_modified: get_header(header::LAST_MODIFIED),
    };
    Ok(Some(FeedResponse {
        url: response.url().clone(),
        validators,
        body,
    }))
}
