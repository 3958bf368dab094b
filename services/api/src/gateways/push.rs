use std::time::Duration;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

const WEBHOOK_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_platform", rename_all = "snake_case")]
pub enum PushPlatform {
    Ios,
    Android,
    Web,
}

#[derive(Clone, Debug)]
pub struct PushRegistration {
    pub user_id: Uuid,
    /// The registration is deleted with this access token.
    pub access_token_id: Uuid,
    pub token: String,
    pub platform: PushPlatform,
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
    /// The app path that a tap opens.
    pub link: String,
}

#[async_trait]
pub trait PushGateway: Send + Sync {
    /// Stores the device in `push_tokens`. No push is enqueued for a user without a row there.
    async fn register(
        &self,
        connection: &mut PgConnection,
        registration: PushRegistration,
    ) -> anyhow::Result<()> {
        sqlx::query!(
            "WITH replaced AS (DELETE FROM push_tokens WHERE access_token_id = $4 AND token <> $1)
             INSERT INTO push_tokens (token, platform, user_id, access_token_id)
             VALUES ($1, $2, $3, $4)
             ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, access_token_id = $4",
            registration.token,
            registration.platform as PushPlatform,
            registration.user_id,
            registration.access_token_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn send(&self, message: PushMessage) -> anyhow::Result<()>;
}

/// Posts each message with its user's devices to a webhook.
pub struct WebhookPushGateway {
    pool: PgPool,
    http_client: reqwest::Client,
    webhook_url: Option<Url>,
}

#[derive(Serialize)]
struct Device {
    token: String,
    platform: PushPlatform,
}

#[derive(Serialize)]
struct WebhookBody {
    #[serde(flatten)]
    message: PushMessage,
    devices: Vec<Device>,
}

impl WebhookPushGateway {
    pub fn new(pool: PgPool, webhook_url: Option<Url>) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .timeout(WEBHOOK_TIMEOUT)
            .build()?;
        Ok(Self {
            pool,
            http_client,
            webhook_url,
        })
    }
}

#[async_trait]
impl PushGateway for WebhookPushGateway {
    async fn send(&self, message: PushMessage) -> anyhow::Result<()> {
        let Some(webhook_url) = &self.webhook_url else {
            return Ok(());
        };
        let devices = sqlx::query_as!(
            Device,
            r#"SELECT token, platform AS "platform: _" FROM push_tokens WHERE user_id = $1"#,
            message.user_id,
        )
        .fetch_all(&self.pool)
        .await?;
        if devices.is_empty() {
            return Ok(());
        }

        self.http_client
            .post(webhook_url.clone())
            .json(&WebhookBody { message, devices })
            .send()
            .await
            .and_then(reqwest::Response::error_for_status)
            // The URL can contain a credential, which must stay out of the logs.
            .map_err(reqwest::Error::without_url)?;
        Ok(())
    }
}
