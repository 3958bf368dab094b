mod lists;
mod membership;

use serde_json::{Value, json};

use crate::support::*;

/// Returns the project's id.
pub async fn create_project(owner: &ApiClient, overrides: Value) -> String {
    let defaults = json!({ "title": "Blade repair guide", "description": "", "category": "upstream", "status": "active" });
    owner
        .post("/projects", merge_json(defaults, overrides))
        .await
        .expect_success()
        .get_str("id")
        .to_owned()
}

pub async fn join_project(member: &ApiClient, project_id: &str) -> ApiResponse {
    member
        .put(format!("/projects/{project_id}/membership"), json!({}))
        .await
}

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

#[tokio::test]
async fn linked_post_is_listed_with_the_projects_title() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let project_id = create_project(&owner, json!({ "title": "Guide" })).await;
    create_post(&owner, json!({ "projectId": project_id })).await;

    let page = owner
        .get(format!("/posts?projectId={project_id}"))
        .await
        .expect_success();

    assert_eq!(page["items"][0]["project"]["title"], "Guide");
}

#[tokio::test]
async fn deleting_a_project_unlinks_its_posts() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let project_id = create_project(&owner, json!({})).await;
    let post_id = create_post(&owner, json!({ "projectId": project_id })).await;

    owner
        .delete(format!("/projects/{project_id}"))
        .await
        .expect_success();

    assert!(
        owner
            .get(format!("/posts/{post_id}"))
            .await
            .expect_success()["projectId"]
            .is_null()
    );
}
