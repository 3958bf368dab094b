use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{challenge_queries, mail::compose_challenge_mail, rules, token_queries};
use crate::{
    http::{TOKEN_IDLE_TTL, delete_expired_rate_limits},
    tasks::{Schedule, get_state, schedule_task},
};

const CODE_LENGTH: usize = 8;
/// Omits the characters that are misread as each other: 0, O, 1, I and L.
const CODE_ALPHABET: &[u8] = b"ABCDEFGHJKMNPQRSTUVWXYZ23456789";

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    let options = options.define_job::<SendChallengeMail>();
    schedule_task::<DeleteExpiredCredentials>(options, Schedule::Hourly { minute: 10 })
}

/// Generates a challenge's token and code, stores their hashes and mails them.
#[derive(Serialize, Deserialize)]
pub struct SendChallengeMail {
    pub challenge_id: Uuid,
}

impl TaskHandler for SendChallengeMail {
    const IDENTIFIER: &'static str = "send_challenge_mail";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
        let code = generate_code();

        let challenge = challenge_queries::set_secrets(
            &mut *state.pool.acquire().await?,
            self.challenge_id,
            &rules::hash_challenge_secret(&state.config.jwt_secret, &token),
            &rules::hash_challenge_secret(&state.config.jwt_secret, &code),
            state.clock.now() + rules::CHALLENGE_TTL,
        )
        .await?;
        let Some(challenge) = challenge else {
            return Ok(());
        };

        let link = state
            .config
            .build_app_link(&format!("/auth/magic?token={token}"));
        state
            .mailer
            .send(compose_challenge_mail(
                challenge.email,
                challenge.purpose,
                &code,
                &link,
            ))
            .await
    }
}

fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]))
        .collect()
}

#[derive(Default, Serialize, Deserialize)]
pub struct DeleteExpiredCredentials {}

impl TaskHandler for DeleteExpiredCredentials {
    const IDENTIFIER: &'static str = "delete_expired_credentials";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let now = state.clock.now();
        let mut connection = state.pool.acquire().await?;
        token_queries::delete_idle_access_tokens(&mut connection, now - TOKEN_IDLE_TTL).await?;
        challenge_queries::delete_expired_challenges(&mut connection, now).await?;
        delete_expired_rate_limits(&mut connection, now).await
    }
}
