mod editing;
mod linked_posts;
mod lists;
mod membership;

use serde_json::{Value, json};

use crate::support::*;

/// Returns the project's id.
pub async fn create_project(owner: &ApiClient, overrides: Value) -> String {
    let defaults = json!({ "title": "Blade repair guide", "description": "", "category": "upstream", "status": "active" });
    create_record(owner, "/projects", merge_json(defaults, overrides)).await
}

pub async fn join_project(member: &ApiClient, project_id: &str) -> ApiResponse {
    member
        .put(format!("/projects/{project_id}/membership"), json!({}))
        .await
}
