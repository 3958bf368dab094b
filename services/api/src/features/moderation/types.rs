use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Image, MemberSummary};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target_type", rename_all = "snake_case")]
pub enum ReportTargetType {
    Post,
    Comment,
    Thread,
    Reply,
    Project,
    Job,
    Company,
    Profile,
    Message,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_status", rename_all = "snake_case")]
pub enum ReportStatus {
    Open,
    Actioned,
    Dismissed,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    #[validate(length(min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    pub reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub reporter_id: Uuid,
    pub reason: String,
    pub status: ReportStatus,
}

/// All reports on one target.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_case_view")]
pub struct ReportCase {
    /// The id of the first report.
    pub id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub status: ReportStatus,
    pub status_changed_at: DateTime<Utc>,
    /// The app path of the target; null for a message.
    #[schema(required)]
    pub link: Option<String>,
    #[schema(required)]
    pub company_name: Option<String>,
    /// The author, or the company's admins.
    pub authors: Vec<MemberSummary>,
    pub suspended_author_ids: Vec<Uuid>,
    pub report_count: i32,
    /// The latest 10 reports, newest first.
    pub reports: Vec<CaseReport>,
}

/// One report, with the content as it was at that time.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "case_report")]
pub struct CaseReport {
    pub id: Uuid,
    pub reason: String,
    #[schema(required)]
    pub snapshot_title: Option<String>,
    pub snapshot_text: String,
    pub snapshot_images: Vec<Image>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportCaseFilter {
    /// Defaults to `open`.
    pub status: Option<ReportStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationCounts {
    pub report_count: i32,
    pub plan_order_count: i32,
    pub verification_count: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SuspendMemberRequest {
    #[validate(length(min = 1, max = 500))]
    #[schema(min_length = 1, max_length = 500)]
    pub reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Suspension {
    pub user_id: Uuid,
    pub member: MemberSummary,
    pub reason: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action_kind", rename_all = "snake_case")]
pub enum ModerationActionKind {
    Hide,
    Dismiss,
    Undo,
    Suspend,
    Restore,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationAction {
    pub id: Uuid,
    pub kind: ModerationActionKind,
    /// Null once the moderator has deleted their account.
    #[schema(required)]
    pub moderator: Option<MemberSummary>,
    /// The content's author, or the member who was suspended or restored.
    #[schema(required)]
    pub member: Option<MemberSummary>,
    #[schema(required)]
    pub target_type: Option<ReportTargetType>,
    #[schema(required)]
    pub excerpt: Option<String>,
    /// The reason for a suspension.
    #[schema(required)]
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}
