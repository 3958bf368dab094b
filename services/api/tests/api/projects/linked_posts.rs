use serde_json::json;

use super::create_project;
use crate::support::*;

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
