use serde_json::json;

use super::{create_project, join_project};
use crate::support::*;

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let project_id = create_project(&owner, json!({ "title": "Guide" })).await;

    let project = owner
        .patch(
            format!("/projects/{project_id}"),
            json!({ "status": "completed" }),
        )
        .await
        .expect_success();

    assert_eq!(
        [project.get_str("title"), project.get_str("status")],
        ["Guide", "completed"]
    );
}

#[tokio::test]
async fn only_the_owner_can_change_a_project() {
    let app = spawn_app().await;
    let (owner, member) = (app.create_member().await, app.create_member().await);
    let project_id = create_project(&owner, json!({})).await;
    join_project(&member, &project_id).await.expect_success();
    let path = format!("/projects/{project_id}");

    member
        .patch(&path, json!({ "title": "Mine" }))
        .await
        .expect_error(403, "forbidden");
    member
        .put(format!("{path}/owner"), json!({ "userId": member.id }))
        .await
        .expect_error(403, "forbidden");
    member.delete(&path).await.expect_error(403, "forbidden");
}
