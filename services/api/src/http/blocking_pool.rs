use std::sync::Arc;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

/// Runs CPU-bound work off the request threads, with bounded concurrency to bound its memory.
#[derive(Clone)]
pub struct BlockingPool(Arc<Semaphore>);

pub struct BlockingPermit(OwnedSemaphorePermit);

impl BlockingPool {
    pub fn new(max_concurrency: usize) -> Self {
        Self(Arc::new(Semaphore::new(max_concurrency)))
    }

    pub async fn acquire(&self) -> BlockingPermit {
        BlockingPermit(
            self.0
                .clone()
                .acquire_owned()
                .await
                .expect("the semaphore is never closed"),
        )
    }
}

impl BlockingPermit {
    pub async fn run<T: Send + 'static>(
        self,
        operation: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The thread owns the permit, because it keeps running when the request is cancelled.
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = self.0;
            operation()
        });
        Ok(handle.await?)
    }
}
