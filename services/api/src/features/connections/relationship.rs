//! How the caller is related to another member. Fields are decoded by position from SQL types.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{MediaUrl, MemberSummary};

/// `outgoing` and `incoming` are a pending request from and to the caller.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "connection_state", rename_all = "snake_case")]
pub enum ConnectionState {
    None,
    Outgoing,
    Incoming,
    Connected,
}

/// How the caller is related to a member.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "relationship")]
pub struct Relationship {
    pub following: bool,
    pub connection_state: ConnectionState,
    /// Null when `connectionState` is `none`.
    #[schema(required)]
    pub connection_id: Option<Uuid>,
    /// Set while a declined request prevents the caller from sending another.
    #[schema(required)]
    pub retry_at: Option<DateTime<Utc>>,
    pub can_message: bool,
}

/// A member in a list of people.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "network_member")]
pub struct NetworkMember {
    pub user_id: Uuid,
    pub name: String,
    pub headline: String,
    #[schema(required)]
    pub photo_url: Option<MediaUrl>,
    pub relationship: Relationship,
}

#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "mutual_connections")]
pub struct MutualConnections {
    pub count: i32,
    /// The first three by name.
    pub members: Vec<MemberSummary>,
}
