use std::{fmt, sync::Arc};

use chrono::{DateTime, Utc};
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    config::Config,
    database::DatabaseMonitor,
    gateways::{Clock, Gateways, Mailer, PushGateway},
    http::{AccessTokenCodec, BlockingPool, MemberRateLimiter, TokenLoader},
    realtime::Realtime,
};

const WRITES_PER_MINUTE: u32 = 300;
const MESSAGES_PER_MINUTE: u32 = 300;
// A password hash needs 19 MiB and a decoded image several hundred.
const MAX_CONCURRENT_PASSWORD_HASHES: usize = 2;
const MAX_CONCURRENT_FILE_DECODES: usize = 2;

/// What handlers and tasks share. Each worker has a clone with its own `pool`.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub database_monitor: Arc<DatabaseMonitor>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_gateway: Arc<dyn PushGateway>,
    pub media_store: Arc<dyn ObjectStore>,
    pub realtime: Arc<Realtime>,
    pub access_tokens: Arc<AccessTokenCodec>,
    pub token_loader: Arc<TokenLoader>,
    pub write_limiter: Arc<MemberRateLimiter>,
    pub message_limiter: Arc<MemberRateLimiter>,
    pub password_pool: BlockingPool,
    pub file_pool: BlockingPool,
    pub started_at: DateTime<Utc>,
    /// Cancelled when the instance starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, gateways: Gateways) -> Self {
        Self {
            access_tokens: Arc::new(AccessTokenCodec::new(&config.jwt_secret)),
            config: Arc::new(config),
            pool,
            database_monitor: Arc::default(),
            started_at: gateways.clock.now(),
            clock: gateways.clock,
            mailer: gateways.mailer,
            push_gateway: gateways.push_gateway,
            media_store: gateways.media_store,
            realtime: Arc::default(),
            token_loader: Arc::default(),
            write_limiter: Arc::new(MemberRateLimiter::per_minute(WRITES_PER_MINUTE, "changes")),
            message_limiter: Arc::new(MemberRateLimiter::per_minute(
                MESSAGES_PER_MINUTE,
                "messages",
            )),
            password_pool: BlockingPool::new(MAX_CONCURRENT_PASSWORD_HASHES),
            file_pool: BlockingPool::new(MAX_CONCURRENT_FILE_DECODES),
            shutdown: CancellationToken::new(),
        }
    }
}

// The task queue requires `Debug`; the fields are omitted because they contain secrets.
impl fmt::Debug for AppState {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.debug_struct("AppState").finish_non_exhaustive()
    }
}
