//! Detects a database link that stops answering without closing. SQLx has no read timeout, and a
//! timeout on each request would also cancel slow uploads and long exports.

use std::{
    convert::Infallible,
    time::{Duration, Instant},
};

use anyhow::{Result, bail};
use parking_lot::RwLock;
use sqlx::{ConnectOptions, Connection, postgres::PgConnectOptions};
use tokio::{
    sync::Notify,
    time::{error::Elapsed, sleep, timeout},
};

const PING_INTERVAL: Duration = Duration::from_secs(1);
const PING_TIMEOUT: Duration = Duration::from_secs(4);

#[derive(Default)]
pub struct DatabaseMonitor {
    timeout_notifier: Notify,
    last_timeout_at: RwLock<Option<Instant>>,
}

impl DatabaseMonitor {
    /// Pings the database on a connection of its own. It never returns.
    pub async fn run(&self, options: &PgConnectOptions) {
        loop {
            let Err(error) = ping_until_failure(options).await;
            tracing::warn!(%error, "database ping failed");
            if error.is::<Elapsed>() {
                *self.last_timeout_at.write() = Some(Instant::now());
                self.timeout_notifier.notify_waiters();
            }
            sleep(PING_INTERVAL).await;
        }
    }

    /// Returns the output of `operation`, or drops it and returns an error if a ping times out first.
    pub async fn cancel_on_timeout<T>(&self, operation: impl Future<Output = T>) -> Result<T> {
        tokio::select! {
            biased;
            output = operation => Ok(output),
            () = self.timeout_notifier.notified() => {
                bail!("the database did not answer a ping within {PING_TIMEOUT:?}")
            }
        }
    }

    pub fn has_timed_out_within(&self, period: Duration) -> bool {
        self.last_timeout_at
            .read()
            .is_some_and(|time| time.elapsed() < period)
    }
}

async fn ping_until_failure(options: &PgConnectOptions) -> Result<Infallible> {
    let mut connection = timeout(PING_TIMEOUT, options.connect()).await??;
    loop {
        sleep(PING_INTERVAL).await;
        timeout(PING_TIMEOUT, connection.ping()).await??;
    }
}
