use std::ops::Deref;

use crewgrid_api::{features::auth, state::AppState};
use serde_json::{Value, json};
use tokio::sync::OnceCell;
use uuid::Uuid;

use crate::api_client::ApiClient;

/// The password of every demo and test member.
pub const PASSWORD: &str = "crewgrid-demo";

static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

/// A signed-in member. It dereferences to an `ApiClient` with their access token.
#[derive(Clone)]
pub struct SignedInMember {
    pub id: Uuid,
    pub email: String,
    pub name: String,
    pub client: ApiClient,
}

impl Deref for SignedInMember {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

pub fn generate_email() -> String {
    let suffix = Uuid::new_v4().simple().to_string();
    format!("member-{suffix:.10}@crewgrid.test")
}

/// Returns `defaults` with the fields of the object `overrides` in place of its own.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (field_name, value) in overrides.as_object().expect("overrides must be an object") {
        defaults[field_name] = value.clone();
    }
    defaults
}

/// Creates a confirmed, onboarded member. `profile` overrides fields of `POST /me/onboarding`.
/// The user row is inserted directly, which skips the password hash and the sign-up limit.
pub async fn create_member(
    state: &AppState,
    client: &ApiClient,
    email: &str,
    profile: Value,
) -> anyhow::Result<SignedInMember> {
    let password_hash = PASSWORD_HASH
        .get_or_try_init(|| auth::hash_password(state, PASSWORD.to_owned()))
        .await?;
    let id = Uuid::new_v4();
    let mut transaction = state.pool.begin().await?;
    sqlx::query(
        "INSERT INTO users (id, email, password_hash, email_confirmed, created_at)
         VALUES ($1, $2, $3, true, $4)",
    )
    .bind(id)
    .bind(email)
    .bind(password_hash)
    .bind(state.clock.now())
    .execute(&mut *transaction)
    .await?;
    let client = client.with_token(&auth::issue_access_token(state, &mut transaction, id).await?);
    transaction.commit().await?;

    let default_profile = json!({
        "name": "Alex Morgan",
        "headline": "Offshore Technician",
        "country": "GB",
        "memberType": "professional",
        "categories": ["upstream"],
    });
    let user = client
        .post("/me/onboarding", merge_json(default_profile, profile))
        .await
        .expect_success();
    let name = serde_json::from_value(user["profile"]["name"].clone())?;
    Ok(SignedInMember {
        id,
        email: email.to_owned(),
        name,
        client,
    })
}
