use std::sync::Arc;

use anyhow::{Context, bail};
use object_store::{
    ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem, path::Path, prefix::PrefixStore,
};
use url::Url;

/// Opens `file:///directory` or `s3://bucket/prefix`. S3 reads the standard `AWS_*` variables.
pub fn open_media_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let store: Box<dyn ObjectStore> = match url.scheme() {
        "file" if !url.has_host() => Box::new(LocalFileSystem::new().with_fsync(true)),
        "s3" => Box::new(
            AmazonS3Builder::from_env()
                .with_url(url.as_str())
                .build()
                .context("MEDIA_STORE_URL is invalid")?,
        ),
        _ => bail!("MEDIA_STORE_URL must start with file:/// or s3://"),
    };
    let prefix = Path::from_url_path(url.path()).context("MEDIA_STORE_URL has an invalid path")?;
    Ok(Arc::new(PrefixStore::new(store, prefix)))
}
