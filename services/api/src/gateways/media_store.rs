use std::{sync::Arc, time::Duration};

use anyhow::{Context, bail};
use object_store::{
    ClientConfigKey, ObjectStore, RetryConfig,
    aws::{AmazonS3, AmazonS3Builder, AmazonS3ConfigKey},
    local::LocalFileSystem,
    path::Path,
    prefix::PrefixStore,
};
use url::Url;

/// The default retries for 3 minutes, during which the request has no response.
const S3_RETRY_TIMEOUT: Duration = Duration::from_secs(3);
const S3_READ_TIMEOUT: &str = "10s";
/// A download is streamed, so it lasts as long as the member's link needs.
const S3_REQUEST_TIMEOUT: &str = "10m";

/// Opens `file:///directory` or `s3://bucket/prefix`. S3 reads the standard `AWS_*` variables.
pub fn open_media_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let store: Box<dyn ObjectStore> = match url.scheme() {
        "file" if !url.has_host() => Box::new(LocalFileSystem::new().with_fsync(true)),
        "s3" => Box::new(open_s3_bucket(url).context("MEDIA_STORE_URL is invalid")?),
        _ => bail!("MEDIA_STORE_URL must start with file:/// or s3://"),
    };
    let prefix = Path::from_url_path(url.path()).context("MEDIA_STORE_URL has an invalid path")?;
    Ok(Arc::new(PrefixStore::new(store, prefix)))
}

fn open_s3_bucket(url: &Url) -> object_store::Result<AmazonS3> {
    AmazonS3Builder::from_env()
        .with_url(url.as_str())
        .with_config(
            AmazonS3ConfigKey::Client(ClientConfigKey::ReadTimeout),
            S3_READ_TIMEOUT,
        )
        .with_config(
            AmazonS3ConfigKey::Client(ClientConfigKey::Timeout),
            S3_REQUEST_TIMEOUT,
        )
        .with_retry(RetryConfig {
            retry_timeout: S3_RETRY_TIMEOUT,
            ..RetryConfig::default()
        })
        .build()
}
