use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Category, MemberSummary};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForumCategory {
    pub category: Category,
    pub thread_count: i32,
    #[schema(required)]
    pub latest_thread_title: Option<String>,
    #[schema(required)]
    pub last_activity_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "thread_view")]
pub struct ForumThread {
    pub id: Uuid,
    /// Null, as is `author`, once the author has deleted their account.
    #[schema(required)]
    pub author_id: Option<Uuid>,
    #[schema(required)]
    pub author: Option<MemberSummary>,
    pub category: Category,
    pub title: String,
    pub body: String,
    pub reply_count: i32,
    /// The reply that the author marked as the answer.
    #[schema(required)]
    pub answer: Option<ForumReply>,
    pub hidden: bool,
    pub last_activity_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "reply_view")]
pub struct ForumReply {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// Null, as is `author`, once the author has deleted their account.
    #[schema(required)]
    pub author_id: Option<Uuid>,
    #[schema(required)]
    pub author: Option<MemberSummary>,
    pub body: String,
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ThreadContent {
    pub category: Category,
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub title: String,
    #[validate(length(min = 1, max = 10000))]
    #[schema(min_length = 1, max_length = 10000)]
    pub body: String,
}

/// An absent field keeps its value. The result has the limits of `ThreadContent`.
#[derive(Deserialize, Validate, ToSchema)]
pub struct UpdateThreadRequest {
    pub category: Option<Category>,
    pub title: Option<String>,
    pub body: Option<String>,
}

impl UpdateThreadRequest {
    pub fn apply_to(self, thread: ForumThread) -> ThreadContent {
        ThreadContent {
            category: self.category.unwrap_or(thread.category),
            title: self.title.unwrap_or(thread.title),
            body: self.body.unwrap_or(thread.body),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ReplyContent {
    #[validate(length(min = 1, max = 10000))]
    #[schema(min_length = 1, max_length = 10000)]
    pub body: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetAnswerRequest {
    /// Null removes the mark.
    #[schema(required)]
    pub reply_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ThreadFilter {
    /// Searches titles, bodies and replies.
    #[serde(default)]
    #[validate(length(max = 150))]
    pub q: String,
    pub category: Option<Category>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReplyOrder {
    #[serde(default)]
    pub newest_first: bool,
}
