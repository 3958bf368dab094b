use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Category, Image, MediaUrl, MemberSummary};

// The fields are decoded by position from the SQL type `post_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "post_view")]
pub struct Post {
    pub id: Uuid,
    pub author_id: Uuid,
    pub author: MemberSummary,
    pub text: String,
    pub image_urls: Vec<MediaUrl>,
    pub images: Vec<Image>,
    pub category: Category,
    #[schema(required)]
    pub project_id: Option<Uuid>,
    /// Null if the post links no project, or one that the caller may not see.
    #[schema(required)]
    pub project: Option<LinkedProject>,
    pub like_count: i32,
    pub comment_count: i32,
    pub liked: bool,
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "linked_project")]
pub struct LinkedProject {
    pub id: Uuid,
    pub title: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LikeState {
    pub liked: bool,
    pub like_count: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostContent {
    #[serde(default)]
    #[validate(length(max = 3000))]
    #[schema(max_length = 3000)]
    pub text: String,
    pub category: Category,
    #[serde(default)]
    #[validate(length(max = 4, message = "Add at most 4 images."))]
    #[schema(max_items = 4)]
    pub image_urls: Vec<MediaUrl>,
    pub project_id: Option<Uuid>,
}

/// An absent field keeps its value. The result has the limits of `PostContent`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePostRequest {
    pub text: Option<String>,
    pub category: Option<Category>,
    pub image_urls: Option<Vec<MediaUrl>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub project_id: Option<Option<Uuid>>,
}

impl UpdatePostRequest {
    pub fn apply_to(self, post: &Post) -> PostContent {
        PostContent {
            text: self.text.unwrap_or_else(|| post.text.clone()),
            category: self.category.unwrap_or(post.category),
            image_urls: self.image_urls.unwrap_or_else(|| post.image_urls.clone()),
            project_id: self.project_id.unwrap_or(post.project_id),
        }
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PostFilter {
    pub author_id: Option<Uuid>,
    pub project_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub id: Uuid,
    pub post_id: Uuid,
    pub author_id: Uuid,
    pub author: MemberSummary,
    pub text: String,
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CommentContent {
    #[validate(length(min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    pub text: String,
}
