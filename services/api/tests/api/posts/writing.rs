use serde_json::json;
use uuid::Uuid;

use crate::support::*;

async fn submit_post(author: &ApiClient, fields: serde_json::Value) -> ApiResponse {
    author
        .post(
            "/posts",
            merge_json(json!({ "category": "upstream" }), fields),
        )
        .await
}

#[tokio::test]
async fn create_post_returns_the_post_with_its_author() {
    let app = spawn_app().await;
    let author = app
        .create_member_with(json!({ "name": "Ingrid Haugen" }))
        .await;

    let post = submit_post(&author, json!({ "text": "H₂S <10 ppm; it's 100%" }))
        .await
        .expect_success();

    assert_eq!(post["text"], "H₂S <10 ppm; it's 100%");
    assert_eq!(post["author"]["name"], "Ingrid Haugen");
}

#[tokio::test]
async fn post_with_only_whitespace_is_rejected() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    assert!(
        submit_post(&author, json!({ "text": " \n " }))
            .await
            .expect_field_error("text")
            .contains("empty")
    );
}

#[tokio::test]
async fn post_over_3000_characters_is_rejected() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    let response = submit_post(&author, json!({ "text": "a".repeat(3001) })).await;

    assert_eq!(
        response.expect_field_error("text"),
        "Use at most 3000 characters."
    );
}

#[tokio::test]
async fn post_with_only_images_keeps_their_order() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let (first_url, second_url) = (
        upload_image(&author, "post_image").await,
        upload_image(&author, "post_image").await,
    );

    let post = submit_post(&author, json!({ "imageUrls": [second_url, first_url] }))
        .await
        .expect_success();

    assert_eq!(post["imageUrls"], json!([second_url, first_url]));
    assert_eq!(post["images"][0]["url"], second_url);
}

#[tokio::test]
async fn post_with_five_images_is_rejected() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let image_urls = vec![upload_image(&author, "post_image").await; 5];

    submit_post(&author, json!({ "imageUrls": image_urls }))
        .await
        .expect_field_error("imageUrls");
}

#[tokio::test]
async fn post_with_another_members_upload_is_rejected() {
    let app = spawn_app().await;
    let (author, uploader) = (app.create_member().await, app.create_member().await);
    let url = upload_image(&uploader, "post_image").await;

    submit_post(&author, json!({ "imageUrls": [url] }))
        .await
        .expect_field_error("imageUrls");
}

#[tokio::test]
async fn post_with_a_cv_as_its_image_is_rejected() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    submit_post(&author, json!({ "imageUrls": [upload_cv(&author).await] }))
        .await
        .expect_field_error("imageUrls");
}

#[tokio::test]
async fn post_with_an_unknown_project_is_rejected() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    submit_post(&author, json!({ "text": "a", "projectId": Uuid::new_v4() }))
        .await
        .expect_field_error("projectId");
}

#[tokio::test]
async fn concurrent_repeats_of_an_idempotency_key_store_one_post() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let idempotency_key = Uuid::new_v4();
    let body =
        json!({ "category": "upstream", "imageUrls": [upload_image(&author, "post_image").await] });

    let responses = send_concurrently(async || {
        author
            .post_with_key("/posts", idempotency_key, body.clone())
            .await
    })
    .await;

    assert!(
        responses
            .iter()
            .all(|response| response.status == 201 && response.body == responses[0].body)
    );
    assert_eq!(app.count_rows("posts").await, 1);
}

#[tokio::test]
async fn idempotency_key_is_scoped_to_the_member() {
    let app = spawn_app().await;
    let idempotency_key = Uuid::new_v4();

    for author in [app.create_member().await, app.create_member().await] {
        author
            .post_with_key(
                "/posts",
                idempotency_key,
                json!({ "text": "a", "category": "upstream" }),
            )
            .await
            .expect_success();
    }

    assert_eq!(app.count_rows("posts").await, 2);
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let url = upload_image(&author, "post_image").await;
    let post_id = create_post(&author, json!({ "imageUrls": [url] })).await;

    let post = author
        .patch(format!("/posts/{post_id}"), json!({ "text": "Edited" }))
        .await
        .expect_success();

    assert_eq!(post["text"], "Edited");
    assert_eq!(post["imageUrls"], json!([url]));
}

#[tokio::test]
async fn update_cannot_empty_a_post() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let post_id = create_post(&author, json!({})).await;

    author
        .patch(format!("/posts/{post_id}"), json!({ "text": "" }))
        .await
        .expect_field_error("text");
}

#[tokio::test]
async fn only_the_author_can_change_a_post() {
    let app = spawn_app().await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let path = format!("/posts/{}", create_post(&author, json!({})).await);

    reader
        .patch(&path, json!({ "text": "Edited" }))
        .await
        .expect_error(403, "forbidden");
    reader.delete(&path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn deleted_post_returns_404() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let path = format!("/posts/{}", create_post(&author, json!({})).await);

    author.delete(&path).await.expect_success();

    author.get(&path).await.expect_error(404, "not_found");
}
