use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn avatar_is_public() {
    let app = spawn_app().await;
    let url = upload_image(&app.create_member().await.client, "avatar").await;

    assert_eq!(app.client.get(url).await.status, 200);
}

#[tokio::test]
async fn post_image_requires_a_token() {
    let app = spawn_app().await;
    let url = upload_image(&app.create_member().await.client, "post_image").await;

    app.client.get(url).await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn post_image_becomes_readable_when_it_is_posted() {
    let app = spawn_app().await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let url = upload_image(&author, "post_image").await;
    reader.get(&url).await.expect_error(404, "not_found");

    create_post(&author, json!({ "imageUrls": [url] })).await;

    assert_eq!(reader.get(&url).await.status, 200);
}

#[tokio::test]
async fn blocked_member_cannot_download_a_post_thumbnail() {
    let app = spawn_app().await;
    let (author, blocked) = (app.create_member().await, app.create_member().await);
    let url = upload_image(&author, "post_image").await;
    create_post(&author, json!({ "imageUrls": [url] })).await;

    insert_block(&app, &author, &blocked).await;

    blocked
        .get(format!("{url}/thumbnail"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn moderator_cannot_download_a_members_cv() {
    let app = spawn_app().await;
    let url = upload_cv(&app.create_member().await.client).await;

    app.create_moderator()
        .await
        .get(url)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn private_file_is_served_with_nosniff_and_private_caching() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    let headers = owner.get(upload_cv(&owner).await).await.headers;

    assert_eq!(headers["x-content-type-options"], "nosniff");
    assert_eq!(headers["cache-control"], "private, no-store");
}
