use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::relationship::NetworkMember;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "connection_status", rename_all = "snake_case")]
pub enum ConnectionStatus {
    Pending,
    Accepted,
    Declined,
    Withdrawn,
}

/// Whether the caller received or sent the request.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "connection_direction", rename_all = "snake_case")]
pub enum ConnectionDirection {
    Incoming,
    Outgoing,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Connection {
    pub id: Uuid,
    pub requester_id: Uuid,
    pub addressee_id: Uuid,
    pub status: ConnectionStatus,
    pub direction: ConnectionDirection,
    pub updated_at: DateTime<Utc>,
    /// The one of the two members who is not the caller.
    pub member: NetworkMember,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConnectionRequest {
    pub addressee_id: Uuid,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ConnectionFilter {
    /// The default is `accepted`.
    #[param(inline)]
    pub status: Option<ConnectionStatus>,
    #[param(inline)]
    pub direction: Option<ConnectionDirection>,
    /// Matches the other member's profile.
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub q: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberFollow {
    pub member: NetworkMember,
    pub created_at: DateTime<Utc>,
}
