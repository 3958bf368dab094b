use serde_json::json;
use uuid::Uuid;

use crate::{companies::fixtures::create_company_with, support::*};

/// Creates a company and returns the path that follows it.
async fn create_follow_path(app: &TestApp) -> String {
    let admin = app.create_member().await;
    let company_id = create_company_with(&admin, json!({ "name": "Nordhav Wind" })).await;
    format!("/companies/{company_id}/follow")
}

#[tokio::test]
async fn repeated_follow_lists_the_company_once() {
    let app = spawn_app().await;
    let (follower, path) = (app.create_member().await, create_follow_path(&app).await);

    follower.put(&path, json!({})).await.expect_success();
    follower.put(&path, json!({})).await.expect_success();

    let page = follower
        .get("/me/followed-companies")
        .await
        .expect_success();
    assert_eq!(page.collect_field("name"), ["Nordhav Wind"]);
}

#[tokio::test]
async fn unfollow_removes_the_company() {
    let app = spawn_app().await;
    let (follower, path) = (app.create_member().await, create_follow_path(&app).await);
    follower.put(&path, json!({})).await.expect_success();

    follower.delete(&path).await.expect_success();

    assert_eq!(app.count_rows("company_follows").await, 0);
}

#[tokio::test]
async fn follow_returns_404_for_an_unknown_company() {
    let app = spawn_app().await;
    let follower = app.create_member().await;

    let response = follower
        .put(format!("/companies/{}/follow", Uuid::new_v4()), json!({}))
        .await;

    response.expect_error(404, "not_found");
}
