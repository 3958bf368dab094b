//! Interfaces to everything outside the process except the database.

mod clock;
mod mailer;
mod media_store;
mod push;

use std::sync::Arc;

pub use clock::Clock;
pub use mailer::{Mail, Mailer};
pub use media_store::open_media_store;
use object_store::ObjectStore;
pub use push::{PushGateway, PushMessage, PushPlatform, PushRegistration, WebhookPushGateway};
use sqlx::PgPool;

use self::{clock::SystemClock, mailer::SmtpMailer};
use crate::config::GatewayConfig;

/// The implementations that an entry point passes to the server.
#[derive(Clone)]
pub struct Gateways {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_gateway: Arc<dyn PushGateway>,
    pub media_store: Arc<dyn ObjectStore>,
}

impl Gateways {
    /// Creates the production implementations.
    pub fn create(config: GatewayConfig, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            clock: Arc::new(SystemClock),
            mailer: Arc::new(SmtpMailer::new(&config.smtp_url, config.mail_from)?),
            push_gateway: Arc::new(WebhookPushGateway::new(pool, config.push_webhook_url)?),
            media_store: open_media_store(&config.media_store_url)?,
        })
    }
}
