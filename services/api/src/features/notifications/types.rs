use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::event::NotificationEvent;
use crate::{
    domain::{MediaUrl, MemberSummary},
    gateways::PushPlatform,
};

/// A group of notification kinds that share a push and a mail preference.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_topic", rename_all = "snake_case")]
pub enum NotificationTopic {
    Messages,
    Connections,
    Follows,
    Likes,
    Comments,
    Forum,
    Projects,
    Applications,
    JobAlerts,
    FollowedCompanies,
    Certifications,
    CompanyAdmin,
    Moderation,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    /// The event, such as `post_liked`.
    pub kind: String,
    pub topic: NotificationTopic,
    pub text: String,
    /// The start of the post, comment, reply or message concerned.
    #[schema(required)]
    pub excerpt: Option<String>,
    /// The app path of the subject.
    pub link: String,
    #[schema(required)]
    pub actor: Option<MemberSummary>,
    #[schema(required)]
    pub company: Option<NotificationCompany>,
    pub read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "notification_company")]
pub struct NotificationCompany {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub logo_url: Option<MediaUrl>,
}

// The fields are decoded by position from the SQL type `notification_view`.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "notification_view")]
pub struct NotificationRow {
    pub id: Uuid,
    pub recipient_id: Uuid,
    pub kind: String,
    pub event: Json<NotificationEvent>,
    pub actor: Option<MemberSummary>,
    pub other_actor_count: i32,
    pub company: Option<NotificationCompany>,
    pub subject_title: String,
    pub subject_body: String,
    /// The record whose screen shows the subject, such as the post of a comment.
    pub link_id: Uuid,
    pub read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct MarkNotificationsReadRequest {
    /// The `createdAt` of the newest notification that the member has seen. The default is now.
    pub until: Option<DateTime<Utc>>,
}

/// An absent channel keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
pub struct UpdateNotificationPreferenceRequest {
    pub topic: NotificationTopic,
    pub push: Option<bool>,
    pub mail: Option<bool>,
}

#[derive(Serialize, ToSchema)]
pub struct NotificationPreference {
    pub topic: NotificationTopic,
    pub push: bool,
    pub mail: bool,
}

#[derive(Serialize, ToSchema)]
pub struct NotificationPreferences {
    pub items: Vec<NotificationPreference>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RegisterPushTokenRequest {
    #[validate(length(min = 1, max = 512))]
    #[schema(min_length = 1, max_length = 512)]
    pub token: String,
    pub platform: PushPlatform,
}
