use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use crate::features::{auth::User, profiles::Profile};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountExport {
    pub exported_at: DateTime<Utc>,
    pub account: User,
    pub profile: Profile,
    /// One array of records for each kind of activity, such as `posts` and `applications`.
    #[schema(value_type = Object)]
    pub activity: Value,
}
