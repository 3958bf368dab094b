//! Reports and moderators' decisions, for demo data and tests.

use serde_json::{Value, json};

use crate::{
    api_client::{ApiClient, ApiResponse, JsonExt},
    members::SignedInMember,
};

pub async fn report_content(
    reporter: &ApiClient,
    target_type: &str,
    target_id: &str,
    reason: &str,
) -> ApiResponse {
    let body = json!({ "targetType": target_type, "targetId": target_id, "reason": reason });
    reporter.post("/reports", body).await
}

/// `decision` is `hide`, `dismiss` or `undo`.
pub async fn decide_report(moderator: &ApiClient, report: &Value, decision: &str) -> ApiResponse {
    let path = format!("/moderation/reports/{}/{decision}", report.get_str("id"));
    moderator.post(path, json!({})).await
}

pub async fn suspend_member(
    moderator: &ApiClient,
    member: &SignedInMember,
    reason: &str,
) -> ApiResponse {
    let path = format!("/moderation/suspensions/{}", member.id);
    moderator.put(path, json!({ "reason": reason })).await
}
